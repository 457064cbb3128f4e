import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/routes';
import { useBiometricMethod } from './useBiometricMethod';

const PROTECTION_NOTES = {
  ios: 'It also hides your journal in the app switcher.',
  android: 'It also hides your journal in recent apps and screenshots.',
};

export function PasscodeSettingsScreen({
  navigation,
}: RootScreenProps<'PasscodeSettings'>): ReactNode {
  const { appInfo } = useServices();
  const { isLockEnabled, isBiometricsEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const biometricMethod = useBiometricMethod();

  async function toggleBiometrics(isOn: boolean): Promise<void> {
    // A first match proves that it works, and lets iOS ask for its permission in context.
    if (isOn && !(await biometricMethod?.authenticate())) return;
    updateSettings({ isBiometricsEnabled: isOn });
  }

  return (
    <IllustratedScreen
      title="Passcode"
      skyColor="moodTint1"
      artwork={isLockEnabled ? 'lock-closed-outline' : 'lock-open-outline'}
      headline="For your eyes only"
      message={`Clearing asks for a passcode when you open it, or return after a minute away. ${PROTECTION_NOTES[appInfo.platform]}`}
    >
      <ListCard>
        <SwitchRow
          icon="keypad-outline"
          title="Require passcode"
          isOn={isLockEnabled}
          onChange={(isOn) =>
            navigation.navigate('PasscodeEntry', { purpose: isOn ? 'set' : 'turnOff' })
          }
        />
        {isLockEnabled && biometricMethod && (
          <SwitchRow
            icon={biometricMethod.icon}
            title={biometricMethod.label}
            isOn={isBiometricsEnabled}
            onChange={toggleBiometrics}
          />
        )}
        {isLockEnabled && (
          <ListRow
            icon="key-outline"
            title="Change passcode"
            onPress={() => navigation.navigate('PasscodeEntry', { purpose: 'change' })}
          />
        )}
      </ListCard>
      <Banner
        icon="information-circle-outline"
        text="A passcode can’t be recovered. If you forget it, you have to reinstall, which erases your journal. A backup file brings it back."
      />
    </IllustratedScreen>
  );
}
