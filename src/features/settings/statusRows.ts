import type { IconName } from '../../components/Icon';
import type { HealthStatus } from '../../services/health';

/** How each permission status is shown. */
export const STATUS_ROWS: Record<HealthStatus | 'unknown', { title: string; icon: IconName }> = {
  undetermined: { title: 'Not set up', icon: 'ellipse-outline' },
  granted: { title: 'Allowed', icon: 'checkmark-circle-outline' },
  denied: { title: 'Not allowed', icon: 'remove-circle-outline' },
  requested: { title: 'Requested', icon: 'information-circle-outline' },
  unavailable: { title: 'Not available', icon: 'remove-circle-outline' },
  unknown: { title: 'Unknown', icon: 'help-circle-outline' },
};
