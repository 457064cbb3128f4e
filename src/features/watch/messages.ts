import * as v from 'valibot';

import { createNumberSchema, timestampSchema } from '../../domain/fieldSchemas';
import { MOODS } from '../../domain/mood';
import { MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES } from '../../domain/recordedTime';
import type { Trigger } from '../../domain/trigger';

// docs/watch.md defines these messages.

const envelopeSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ checkInId: v.string() }));

const watchItemSchema = v.object({
  checkInId: v.pipe(v.string(), v.uuid(), v.toLowerCase()),
  mood: v.picklist(MOODS),
  triggerIds: v.array(v.string()),
  createdAt: timestampSchema,
  timeZoneOffsetMinutes: createNumberSchema(MIN_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES, 1),
});

export type WatchItem = v.InferOutput<typeof watchItemSchema>;

export interface Acknowledgement {
  checkInId: string;
  status: 'accepted' | 'rejected';
}

export interface WatchContext {
  triggers: Pick<Trigger, 'id' | 'name'>[];
}

interface WatchMessage {
  /** Exactly as the watch sent it, for the acknowledgement. */
  checkInId: string;
  /** Null if a field is invalid. */
  item: WatchItem | null;
}

/** Returns null if `payload` has no checkInId to acknowledge. */
export function parseWatchMessage(payload: string): WatchMessage | null {
  const envelope = v.safeParse(envelopeSchema, payload);
  if (!envelope.success) return null;
  const item = v.safeParse(watchItemSchema, envelope.output);
  return { checkInId: envelope.output.checkInId, item: item.success ? item.output : null };
}
