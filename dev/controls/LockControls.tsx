import type { ReactNode } from 'react';

import { Text } from '../../src/components/Text';
import type { FakeServices } from '../../test/fakes/createFakeServices';
import { TEST_PASSCODE } from '../testPasscode';
import { applyInBackground } from './applyInBackground';
import { PanelChoice, PanelSection } from './PanelParts';

export function LockControls({ services }: { services: FakeServices }): ReactNode {
  const { biometrics, lifecycle } = services;
  return (
    <>
      <PanelSection title="Passcode of the Locked scenario">
        <Text variant="bodyStrong">{TEST_PASSCODE}</Text>
      </PanelSection>
      <PanelChoice
        title="Enrolled biometrics"
        options={{ None: null, Face: 'face', Fingerprint: 'fingerprint' } as const}
        getValue={() => biometrics.state.enrolledType}
        onSelect={(enrolledType) =>
          applyInBackground(lifecycle, () => Object.assign(biometrics.state, { enrolledType }))
        }
      />
      <PanelChoice
        title="Biometric prompt"
        options={{ Matches: true, Cancelled: false }}
        getValue={() => biometrics.state.isMatch}
        onSelect={(isMatch) => Object.assign(biometrics.state, { isMatch })}
      />
    </>
  );
}
