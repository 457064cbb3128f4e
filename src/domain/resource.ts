import { getLengthError, sanitizeLine } from './text';

export const MAX_RESOURCE_TITLE_LENGTH = 80;
export const MAX_RESOURCE_VALUE_LENGTH = 500;
export const MAX_RESOURCE_NOTE_LENGTH = 200;

export const RESOURCE_TYPES = ['phone', 'text', 'web'] as const;
export type ResourceType = (typeof RESOURCE_TYPES)[number];

/** A resource that the user added. Bundled resources ship in code. */
export interface UserResource {
  id: string;
  title: string;
  type: ResourceType;
  value: string;
  note: string;
  createdAt: string;
}

const MIN_DIGIT_COUNT = 3;
/** The 15 digits of E.164, after an international prefix such as 011. */
const MAX_DIGIT_COUNT = 18;

/** Contacts apps and web pages add these zero-width and direction marks to copied text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const DIGIT_SEPARATORS = /[\s().\-\u2010-\u2015\u2212]/g;
/** The "(0)" of "+44 (0)20", which is not dialled. Italy (39) does dial its zero. */
const OPTIONAL_TRUNK_PREFIX = /^(\(?(?:\+|00)(?!39)\d{1,3}\)?[\s.-]*)\(0\)/;
/** The slash of "030/123456". Any other slash separates two numbers. */
const AREA_CODE_SLASH = /^(0\d{1,4}) ?\//;

/** A colon is a port separator, not a scheme's, if it is between a dotted host and digits. */
const URL_SCHEME = /^(?![^:/]+\.[^:/]+:\d)([a-z][a-z\d+.-]*):\/*/i;
const HOST_AND_PATH =
  /^([\w\u00c0-\uffff-]+\.)+[a-z\u00c0-\uffff][\w\u00c0-\uffff-]+(:\d+)?([/?#]|$)/i;

type ParseResult = { target: string; error: null } | { target: null; error: string };

function createFailure(error: string): ParseResult {
  return { target: null, error };
}

/** Refuses letters, pauses and extensions, because removing them would dial another number. */
function parsePhoneNumber(text: string): ParseResult {
  if (text === '') return createFailure('Type a number first.');
  const target = text
    .normalize('NFKC')
    .replace(OPTIONAL_TRUNK_PREFIX, '$1')
    .replace(AREA_CODE_SLASH, '$1')
    .replace(DIGIT_SEPARATORS, '');
  if (!/^\+?\d*$/.test(target)) {
    return createFailure('Type one number, in digits. An extension or keyword can go in the note.');
  }
  const digitCount = target.replace('+', '').length;
  if (digitCount < MIN_DIGIT_COUNT) return createFailure('That number is too short.');
  if (digitCount > MAX_DIGIT_COUNT) return createFailure('That’s too long for one number.');
  return { target, error: null };
}

function parseWebAddress(text: string): ParseResult {
  if (text === '') return createFailure('Type a web address first.');
  // expo-web-browser on iOS refuses a scheme that is not lowercase.
  const scheme = URL_SCHEME.exec(text)?.[1]?.toLowerCase() ?? 'https';
  if (scheme !== 'http' && scheme !== 'https') {
    return createFailure('Only http and https addresses can be opened.');
  }
  const address = text.replace(URL_SCHEME, '');
  if (address.includes(' ') || !HOST_AND_PATH.test(address)) {
    return createFailure('Type a web address like example.org, with no spaces.');
  }
  return { target: `${scheme}://${address}`, error: null };
}

function parseResourceValue(type: ResourceType, value: string): ParseResult {
  const text = sanitizeLine(value.replace(INVISIBLE_CHARACTERS, ''));
  const lengthError = getLengthError(sanitizeLine(value), MAX_RESOURCE_VALUE_LENGTH);
  if (lengthError) return createFailure(lengthError);
  return type === 'web' ? parseWebAddress(text) : parsePhoneNumber(text);
}

/**
 * Returns what the device opens for `value`: digits with an optional leading "+", or an http or
 * https URL. Returns null if `value` is not valid for `type`.
 */
export function getResourceTarget(type: ResourceType, value: string): string | null {
  return parseResourceValue(type, value).target;
}

export function getResourceValueError(type: ResourceType, value: string): string | null {
  return parseResourceValue(type, value).error;
}
