import * as v from 'valibot';

import { getLengthError } from './text';

// Validates the fields of backup files and watch messages. A refused restore shows each message
// after the name of its field.

const MAX_ID_LENGTH = 100;

/** NUL, at which SQLite truncates, or a lone surrogate, which UTF-8 cannot encode. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

const DATE_PATTERN = String.raw`(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])`;
const TIME_PATTERN = String.raw`([01]\d|2[0-3]):[0-5]\d`;
const LOCAL_DATE = new RegExp(`^${DATE_PATTERN}$`);
const LOCAL_TIME = new RegExp(`^${TIME_PATTERN}$`);
const TIMESTAMP = new RegExp(
  String.raw`^${DATE_PATTERN}[T ]${TIME_PATTERN}:[0-5]\d(\.\d{1,9})?(Z|[+-]${TIME_PATTERN})$`,
);
const CANONICAL_TIMESTAMP_LENGTH = '2027-01-10T20:00:00.000Z'.length;
const SHORTEST_MONTH_DAY_COUNT = 28;

type Schema<Value> = v.GenericSchema<unknown, Value>;

/** `text` starts with YYYY-MM-DD. Date rolls a day such as February 30 over into the next month. */
function isExistingDay(text: string): boolean {
  const day = Number(text.slice(8, 10));
  return day <= SHORTEST_MONTH_DAY_COUNT || new Date(text.slice(0, 10)).getUTCDate() === day;
}

function createStringSchema(isValid: (text: string) => boolean, message: string): Schema<string> {
  return v.custom<string>((input) => typeof input === 'string' && isValid(input), message);
}

export function createTextSchema(minLength: 0 | 1, maxLength: number): Schema<string> {
  return v.custom<string>(
    (input) =>
      typeof input === 'string' &&
      input.length >= minLength &&
      // UTF-16 length is an upper bound on the character count, and far cheaper.
      (input.length <= maxLength || getLengthError(input, maxLength) === null) &&
      !UNSTORABLE_CHARACTER.test(input),
    ({ input }) =>
      typeof input === 'string' && UNSTORABLE_CHARACTER.test(input)
        ? 'contains a character that can’t be stored'
        : `must be text of ${minLength} to ${maxLength} characters`,
  );
}

/** Without `step`, accepts any fraction. */
export function createNumberSchema(
  minimum: number,
  maximum: number,
  step?: number,
): Schema<number> {
  const range = `from ${minimum} to ${maximum}`;
  return v.custom<number>(
    (input) =>
      typeof input === 'number' &&
      input >= minimum &&
      input <= maximum &&
      (step === undefined || input % step === 0),
    `must be a number ${range}${step === undefined ? '' : `, in steps of ${step}`}`,
  );
}

export function createChoiceSchema<const Choice extends string | number>(
  choices: readonly Choice[],
): Schema<Choice> {
  return v.picklist(choices, `must be one of ${choices.join(', ')}`);
}

export function createListSchema<Item>(itemSchema: Schema<Item>): Schema<Item[]> {
  return v.array(itemSchema, 'must be a list');
}

/** Some JSON tools drop null members, so an absent member reads as null. */
export function allowNull<Value>(schema: Schema<Value>): v.NullishSchema<Schema<Value>, null> {
  return v.nullish(schema, null);
}

export const idSchema = createTextSchema(1, MAX_ID_LENGTH);

export const localDateSchema = createStringSchema(
  (text) => LOCAL_DATE.test(text) && isExistingDay(text),
  'must be a real date, like 2027-01-31',
);

export const localTimeSchema = createStringSchema(
  (text) => LOCAL_TIME.test(text),
  'must be a time, like 20:30',
);

/** The output has the form of Date.toISOString(), because queries order timestamps as strings. */
export const timestampSchema = v.pipe(
  createStringSchema(
    (text) => TIMESTAMP.test(text) && isExistingDay(text),
    'must be a real date and time, like 2027-01-31T20:30:00.000Z',
  ),
  v.transform((text) =>
    text.length === CANONICAL_TIMESTAMP_LENGTH && text.includes('T')
      ? text
      : new Date(text.replace(' ', 'T')).toISOString(),
  ),
);
