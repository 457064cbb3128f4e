import type { HealthStatus } from '../../services/health';

export const PERMISSION_LABELS: Record<HealthStatus | 'unknown', string> = {
  undetermined: 'Not set up',
  granted: 'Allowed',
  denied: 'Not allowed',
  requested: 'Requested',
  unavailable: 'Not available',
  unknown: 'Unknown',
};
