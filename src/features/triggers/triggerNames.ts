import { getTriggerNameError, normalizeTriggerName, type Trigger } from '../../domain/trigger';

export function findTriggerByName(triggers: Trigger[], name: string): Trigger | undefined {
  const normalizedName = normalizeTriggerName(name);
  return triggers.find((trigger) => normalizeTriggerName(trigger.name) === normalizedName);
}

/** Returns the message for a `name` that is invalid or duplicates one of `triggers`, or null. */
export function getUniqueNameError(triggers: Trigger[], name: string): string | null {
  const duplicate = findTriggerByName(triggers, name);
  if (!duplicate) return getTriggerNameError(name);
  return duplicate.isArchived
    ? `“${duplicate.name}” is in your archived triggers. Choose another name.`
    : `You already have “${duplicate.name}”.`;
}
