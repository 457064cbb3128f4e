import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../hooks/toasts';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import type { HealthStatus } from '../../services/health';
import { STATUS_ROWS } from './statusRows';

const EXPLANATIONS: Record<HealthStatus | 'unknown', string> = {
  undetermined: 'Check-ins are saved without steps.',
  granted: 'New check-ins include your steps so far that day.',
  denied: 'Check-ins are saved without steps. You can allow them in your health settings.',
  requested:
    'Your iPhone doesn’t tell apps what you chose. If steps show as “—”, allow Steps for Clearing in the Health app.',
  unavailable: 'This phone has no health app that Clearing can read, or it needs an update.',
  unknown: 'Your phone hasn’t said whether steps are allowed.',
};

export function HealthSettingsScreen(): ReactNode {
  const { health } = useServices();
  const { status, requestPermission } = usePermission(health);

  function openHealthSettings(): void {
    health
      .openSettings()
      .catch(() => showErrorToast('Couldn’t open your health app. Open it from your home screen.'));
  }

  const action =
    status === 'undetermined' ? (
      <Button label="Add my steps" onPress={requestPermission} />
    ) : (
      <Button label="Open health settings" variant="secondary" onPress={openHealthSettings} />
    );

  return (
    <IllustratedScreen
      title="Health"
      skyColor="moodTint4"
      artwork="footsteps-outline"
      headline="Steps beside each check-in"
      message="Clearing reads today’s step count when you check in. It reads no other health data, and writes none."
      footer={status && status !== 'unavailable' && action}
    >
      {status && (
        <ListCard>
          <ListRow {...STATUS_ROWS[status]} subtitle={EXPLANATIONS[status]} isTitleStrong />
        </ListCard>
      )}
    </IllustratedScreen>
  );
}
