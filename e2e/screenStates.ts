import { checkInStates } from './states/checkIn';
import { exportStates } from './states/export';
import { historyStates } from './states/history';
import { resourceStates } from './states/resources';
import { selfCareStates } from './states/selfCare';
import { settingsStates } from './states/settings';
import { startupStates } from './states/startup';

export const screenStates = [
  ...startupStates,
  ...checkInStates,
  ...historyStates,
  ...selfCareStates,
  ...resourceStates,
  ...settingsStates,
  ...exportStates,
];
