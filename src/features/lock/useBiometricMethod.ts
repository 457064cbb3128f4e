import { useState } from 'react';

import type { IconName } from '../../components/Icon';
import { showErrorToast } from '../../hooks/toasts';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useServices } from '../../hooks/useServices';
import type { BiometricType } from '../../services/biometrics';

const NAMES = {
  ios: { face: 'Face ID', fingerprint: 'Touch ID' },
  android: { face: 'face unlock', fingerprint: 'fingerprint' },
};

const ICONS = { face: 'scan-outline', fingerprint: 'finger-print-outline' } as const;

export interface BiometricMethod {
  label: string;
  icon: IconName;
  /** Resolves to true on a match. Never rejects. */
  authenticate(): Promise<boolean>;
}

/** Returns null while no biometric is known to be enrolled. */
export function useBiometricMethod(): BiometricMethod | null {
  const { appInfo, biometrics } = useServices();
  const [type, setType] = useState<BiometricType | null>(null);
  useForegroundEffect(() => {
    biometrics.getEnrolledType().then(setType, () => setType(null));
  });

  if (!type) return null;
  const name = NAMES[appInfo.platform][type];
  return {
    label: `Use ${name}`,
    icon: ICONS[type],
    authenticate: () =>
      biometrics.authenticate().catch(() => {
        showErrorToast(`Couldn’t use ${name}. Please try again.`);
        return false;
      }),
  };
}
