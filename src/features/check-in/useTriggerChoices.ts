import { listTriggers, upsertTrigger } from '../../db/triggers';
import { normalizeTriggerName, type Trigger } from '../../domain/trigger';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useServices } from '../../hooks/useServices';
import { useDraft, useDraftStore } from './draftStore';

const SUGGESTED_NAMES = ['Work', 'Sleep', 'Friends', 'Family', 'Exercise', 'Health'];

/** A chip in the trigger step. `trigger` is null for a suggestion that has not been created. */
export interface TriggerChoice {
  key: string;
  name: string;
  trigger: Trigger | null;
}

interface TriggerChoices {
  choices: TriggerChoice[];
  /** Creates the trigger, or finds its duplicate, and selects it. Returns false on failure. */
  addTrigger(name: string): boolean;
}

/** Suggestions stay until the user has as many triggers of their own, archived ones included. */
function appendSuggestions(names: string[]): string[] {
  return names.length < SUGGESTED_NAMES.length ? [...names, ...SUGGESTED_NAMES] : names;
}

export function useTriggerChoices(): TriggerChoices {
  const { clock, crypto } = useServices();
  const writeDatabase = useDatabaseWrite();
  const draftStore = useDraftStore();
  const originalIds = useDraft((draft) => draft.original?.triggerIds);
  const triggers = useDatabaseQuery(listTriggers);
  // The order is fixed on opening, so no chip moves under the thumb. New triggers go last.
  const initialNames = useDraft((draft) => draft.initialTriggerNames);

  const choicesByKey = new Map<string, TriggerChoice>();
  for (const name of appendSuggestions(initialNames)) {
    const key = normalizeTriggerName(name);
    choicesByKey.set(key, { key, name, trigger: null });
  }
  for (const trigger of triggers) {
    const key = normalizeTriggerName(trigger.name);
    const isHidden = trigger.isArchived && !originalIds?.includes(trigger.id);
    if (isHidden) choicesByKey.delete(key);
    else choicesByKey.set(key, { key, name: trigger.name, trigger });
  }

  function addTrigger(name: string): boolean {
    let id = crypto.createUuid();
    const createdAt = clock.getNow().toISOString();
    const isSaved = writeDatabase((database) => {
      id = upsertTrigger(database, { id, name, createdAt });
    }, 'Couldn’t add that trigger. Please try again.');
    if (isSaved) {
      draftStore.setState(({ triggerIds }) => ({ triggerIds: [...new Set([...triggerIds, id])] }));
    }
    return isSaved;
  }

  return { choices: [...choicesByKey.values()], addTrigger };
}
