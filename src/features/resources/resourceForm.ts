import {
  getResourceValueError,
  MAX_RESOURCE_NOTE_LENGTH,
  MAX_RESOURCE_TITLE_LENGTH,
  type UserResource,
} from '../../domain/resource';
import { getLengthError, sanitizeLine, sanitizeText } from '../../domain/text';

export type ResourceForm = Pick<UserResource, 'title' | 'type' | 'value' | 'note'>;

type ResourceFormErrors = Record<'title' | 'value' | 'note', string | null>;

export const EMPTY_RESOURCE_FORM: ResourceForm = { title: '', type: 'phone', value: '', note: '' };

/** Returns the fields of `form` as they are stored. */
export function sanitizeResourceForm({ title, type, value, note }: ResourceForm): ResourceForm {
  return { title: sanitizeLine(title), type, value: sanitizeLine(value), note: sanitizeText(note) };
}

export function getResourceFormErrors(form: ResourceForm): ResourceFormErrors {
  const { title, type, value, note } = sanitizeResourceForm(form);
  return {
    title: title === '' ? 'Type a title first.' : getLengthError(title, MAX_RESOURCE_TITLE_LENGTH),
    value: getResourceValueError(type, value),
    note: getLengthError(note, MAX_RESOURCE_NOTE_LENGTH),
  };
}
