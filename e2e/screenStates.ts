import { checkInStates } from './states/checkIn';
import { exportStates } from './states/export';
import { historyStates } from './states/history';
import { reminderStates } from './states/reminders';
import { resourceStates } from './states/resources';
import { selfCareStates } from './states/selfCare';
import { settingsStates } from './states/settings';
import { startupStates } from './states/startup';
import { triggerStates } from './states/triggers';

export const screenStates = [
  ...startupStates,
  ...checkInStates,
  ...historyStates,
  ...selfCareStates,
  ...reminderStates,
  ...resourceStates,
  ...triggerStates,
  ...settingsStates,
  ...exportStates,
];
