import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Divider } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import type { StoredCheckIn } from '../../../domain/checkIn';
import { MISSING_VALUE } from '../StatTile';

/** `children` is the field's value, or false if it has none. */
function Field({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View
      accessible
      role="group"
      aria-label={children ? undefined : `${title}, not recorded`}
      className={`py-3.5 ${children ? 'gap-2' : 'flex-row items-center justify-between'}`}
    >
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      {children || <Text variant="subtitle">{MISSING_VALUE}</Text>}
    </View>
  );
}

export function TriggersAndNote({ checkIn }: { checkIn: StoredCheckIn }): ReactNode {
  const { triggerNames, note } = checkIn;
  return (
    <Card className="px-4">
      <Field title="Triggers">
        {triggerNames.length > 0 && (
          <ChipGroup>
            {triggerNames.map((name) => (
              <View key={name} className="max-w-full rounded-control bg-primaryTint px-3 py-1.5">
                <Text variant="smallStrong" color="primary">
                  {name}
                </Text>
              </View>
            ))}
          </ChipGroup>
        )}
      </Field>
      <Divider />
      <Field title="Note">
        {note !== '' && (
          <Text selectable variant="subtitle">
            {note}
          </Text>
        )}
      </Field>
    </Card>
  );
}
