import { foldText, getLengthError, sanitizeLine } from './text';

export const MAX_TRIGGER_NAME_LENGTH = 40;

export interface Trigger {
  id: string;
  name: string;
  createdAt: string;
  isArchived: boolean;
  /** The number of check-ins that contain the trigger. */
  useCount: number;
}

/** Two names are duplicates when their normalized forms are equal. */
export function normalizeTriggerName(name: string): string {
  return foldText(sanitizeLine(name));
}

export function getTriggerNameError(name: string): string | null {
  const sanitizedName = sanitizeLine(name);
  if (sanitizedName === '') return 'Type a name first.';
  return getLengthError(sanitizedName, MAX_TRIGGER_NAME_LENGTH);
}
