import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import type { Region } from './regions';
import { useOpenContact } from './useOpenContact';

export function EmergencyBanner({ region }: { region: Region }): ReactNode {
  const { emergencyNumber, name } = region;
  const { openContact, fallbackSheet } = useOpenContact({
    type: 'phone',
    value: emergencyNumber ?? '',
  });
  // The label names the region, because the device's setting may not be where the user is.
  const action = { label: `Call ${emergencyNumber} (${name})`, onPress: openContact };
  return (
    <>
      <Banner
        tone="danger"
        icon="alert-circle"
        text="If you are in danger, call your local emergency number."
        action={emergencyNumber === null ? undefined : action}
      />
      {fallbackSheet}
    </>
  );
}
