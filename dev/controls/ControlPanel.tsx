import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../src/components/Text';
import type { ReminderKind } from '../../src/domain/reminder';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { SCENARIO_LABELS } from '../scenarios';
import { applyInBackground } from './applyInBackground';
import { LockControls } from './LockControls';
import { PanelButton, PanelChoice, PanelSection } from './PanelParts';
import { WatchSimulator } from './WatchSimulator';

const PERMISSION_OPTIONS = {
  'Not asked': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
} as const;

const PERMISSION_TITLES = {
  health: 'Health access',
  location: 'Location access',
  notifier: 'Notifications',
} as const;

export function ControlPanel({ services }: { services: FakeServices }): ReactNode {
  const { clock, databaseStorage, lifecycle, links, notifier } = services;

  function leaveAndReturn(durationMs: number): void {
    applyInBackground(lifecycle, () =>
      Object.assign(clock.state, { offsetMs: clock.state.offsetMs + durationMs }),
    );
  }

  function tapReminder(kind: ReminderKind): void {
    applyInBackground(lifecycle, () => notifier.fireTap(kind));
  }

  return (
    <View
      role="complementary"
      aria-label="Control panel"
      className="flex-row flex-wrap items-center justify-center gap-x-8 gap-y-4"
    >
      <WatchSimulator services={services} />
      <View className="w-[480px] max-w-full gap-3.5 rounded-card border border-border bg-background p-5">
        <Text variant="title">Clearing preview</Text>
        <PanelSection title="Scenario (replaces the data)">
          {Object.entries(SCENARIO_LABELS).map(([name, label]) => (
            <PanelButton
              key={name}
              label={label}
              onPress={() => location.assign(`?scenario=${name}`)}
            />
          ))}
        </PanelSection>
        {(['health', 'location', 'notifier'] as const).map((name) => (
          <PanelChoice
            key={name}
            title={PERMISSION_TITLES[name]}
            options={PERMISSION_OPTIONS}
            getValue={() => {
              const { permissionStatus } = services[name].state;
              return permissionStatus === 'requested' ? 'granted' : permissionStatus;
            }}
            onSelect={(permissionStatus) =>
              applyInBackground(lifecycle, () =>
                Object.assign(services[name].state, { permissionStatus }),
              )
            }
          />
        ))}
        <PanelSection title="Leave, and return after">
          <PanelButton label="2 seconds" onPress={() => leaveAndReturn(2000)} />
          <PanelButton label="1 minute" onPress={() => leaveAndReturn(millisecondsInMinute)} />
          <PanelButton label="1 day" onPress={() => leaveAndReturn(millisecondsInDay)} />
          <PanelButton label="Reset clock" onPress={() => leaveAndReturn(-clock.state.offsetMs)} />
        </PanelSection>
        <PanelSection title="Tap a notification">
          <PanelButton label="Check-in reminder" onPress={() => tapReminder('checkin')} />
          <PanelButton label="Task reminder" onPress={() => tapReminder('task')} />
        </PanelSection>
        <View className="flex-row flex-wrap gap-x-8 gap-y-3.5">
          <PanelChoice
            title="Saving"
            options={{ Works: false, Fails: true }}
            getValue={() => databaseStorage.state.isWriteFailing}
            onSelect={(isWriteFailing) => Object.assign(databaseStorage.state, { isWriteFailing })}
          />
          <PanelChoice
            title="Calls, texts and links"
            options={{ Work: false, Fail: true }}
            getValue={() => links.state.isFailing}
            onSelect={(isFailing) => Object.assign(links.state, { isFailing })}
          />
        </View>
        <View className="flex-row flex-wrap gap-x-8 gap-y-3.5">
          <LockControls services={services} />
        </View>
      </View>
    </View>
  );
}
