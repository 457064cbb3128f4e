import * as v from 'valibot';

import type { Backup } from '../../domain/backup';
import {
  ENERGY_LEVELS,
  MAX_NOTE_LENGTH,
  MAX_PLACE_NAME_LENGTH,
  MAX_SLEEP_HOURS,
  SLEEP_STEP_HOURS,
} from '../../domain/checkIn';
import {
  allowNull,
  createChoiceSchema,
  createListSchema,
  createNumberSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  localTimeSchema,
  timestampSchema,
} from '../../domain/fieldSchemas';
import { MOODS } from '../../domain/mood';
import { MAX_UTC_OFFSET_MINUTES, MIN_UTC_OFFSET_MINUTES } from '../../domain/recordedTime';
import { ALL_WEEKDAYS } from '../../domain/reminder';
import {
  getResourceValueError,
  MAX_RESOURCE_NOTE_LENGTH,
  MAX_RESOURCE_TITLE_LENGTH,
  MAX_RESOURCE_VALUE_LENGTH,
  RESOURCE_TYPES,
} from '../../domain/resource';
import { MAX_TASK_TITLE_LENGTH } from '../../domain/task';
import { getTriggerNameError, MAX_TRIGGER_NAME_LENGTH } from '../../domain/trigger';

const checkInSchema = v.pipe(
  v.object({
    id: idSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    timeZoneOffsetMinutes: createNumberSchema(MIN_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES, 1),
    mood: createChoiceSchema(MOODS),
    triggerIds: createListSchema(idSchema),
    note: createTextSchema(0, MAX_NOTE_LENGTH),
    energy: allowNull(createChoiceSchema(ENERGY_LEVELS)),
    sleepHours: allowNull(createNumberSchema(0, MAX_SLEEP_HOURS, SLEEP_STEP_HOURS)),
    steps: allowNull(createNumberSchema(0, Number.MAX_SAFE_INTEGER, 1)),
    latitude: allowNull(createNumberSchema(-90, 90)),
    longitude: allowNull(createNumberSchema(-180, 180)),
    placeName: allowNull(createTextSchema(0, MAX_PLACE_NAME_LENGTH)),
    source: createChoiceSchema(['phone', 'watch']),
  }),
  v.forward(
    v.check(
      ({ latitude, longitude }) => (latitude === null) === (longitude === null),
      'and “longitude” must both be set, or neither',
    ),
    ['latitude'],
  ),
);

const triggerSchema = v.object({
  id: idSchema,
  name: v.pipe(
    createTextSchema(1, MAX_TRIGGER_NAME_LENGTH),
    v.check((name) => getTriggerNameError(name) === null, 'is blank'),
  ),
  createdAt: timestampSchema,
  isArchived: v.boolean('must be true or false'),
});

const taskSchema = v.object({
  id: idSchema,
  title: createTextSchema(1, MAX_TASK_TITLE_LENGTH),
  createdAt: timestampSchema,
});

const taskCompletionSchema = v.object({
  id: idSchema,
  taskId: idSchema,
  date: localDateSchema,
  completedAt: timestampSchema,
});

const reminderSchema = v.pipe(
  v.object({
    id: idSchema,
    kind: createChoiceSchema(['checkin', 'task']),
    taskId: allowNull(idSchema),
    time: localTimeSchema,
    weekdays: v.pipe(
      createListSchema(createChoiceSchema(ALL_WEEKDAYS)),
      v.check(
        (weekdays) => weekdays.length > 0 && new Set(weekdays).size === weekdays.length,
        'must name at least one day, and no day twice',
      ),
    ),
  }),
  v.forward(
    v.check(
      ({ kind, taskId }) => (kind === 'task') === (taskId !== null),
      'must be set for a task’s reminder, and for no other',
    ),
    ['taskId'],
  ),
);

const resourceSchema = v.pipe(
  v.object({
    id: idSchema,
    title: createTextSchema(1, MAX_RESOURCE_TITLE_LENGTH),
    type: createChoiceSchema(RESOURCE_TYPES),
    value: createTextSchema(1, MAX_RESOURCE_VALUE_LENGTH),
    note: createTextSchema(0, MAX_RESOURCE_NOTE_LENGTH),
    createdAt: timestampSchema,
  }),
  v.forward(
    v.check(
      ({ type, value }) => getResourceValueError(type, value) === null,
      'isn’t a number or web address that can be opened',
    ),
    ['value'],
  ),
);

/** Checks each record by itself. Ids and references are checked across records afterwards. */
export const backupSchema: v.GenericSchema<unknown, Backup> = v.object({
  createdAt: timestampSchema,
  checkIns: createListSchema(checkInSchema),
  triggers: createListSchema(triggerSchema),
  tasks: createListSchema(taskSchema),
  taskCompletions: createListSchema(taskCompletionSchema),
  reminders: createListSchema(reminderSchema),
  resources: createListSchema(resourceSchema),
  hiddenResources: createListSchema(v.object({ id: idSchema })),
});
