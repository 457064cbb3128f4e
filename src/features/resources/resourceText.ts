import type { IconName } from '../../components/Icon';
import type { Formatter } from '../../domain/formatter';
import { getResourceTarget, type ResourceType } from '../../domain/resource';

/** The fields that BundledResource and UserResource share. */
export interface Resource {
  id: string;
  title: string;
  type: ResourceType;
  /** The display form, such as "(202) 555-0142" or "example.org". */
  value: string;
  note?: string;
  smsKeyword?: string;
  /** Times are HH:mm, as in "Mon-Fri 09:00-19:00 ET". */
  hours?: string;
}

export type Contact = Pick<Resource, 'type' | 'value' | 'smsKeyword' | 'note'>;

const MAX_SINGLE_LINE_LENGTH = 36;

export const RESOURCE_ICONS: Record<ResourceType, IconName> = {
  phone: 'call',
  text: 'chatbubble',
  web: 'globe-outline',
};

function getHostName(value: string): string {
  return getResourceTarget('web', value)?.match(/\/\/(?:www\.)?([^/?#]+)/)?.[1] ?? value;
}

/** Returns what a tap does, such as "Text HOME to 741741". */
export function formatAction({ type, value, smsKeyword }: Contact): string {
  if (type === 'phone') return `Call ${value}`;
  if (type === 'web') return `Open ${getHostName(value)}`;
  return smsKeyword ? `Text ${smsKeyword} to ${value}` : `Text ${value}`;
}

function formatHours(hours: string, { formatTime }: Formatter): string {
  return hours
    .replaceAll('-', '–')
    .replace(/\d\d:\d\d/g, (time) => (time === '24:00' ? 'midnight' : formatTime(time)));
}

/** Returns the action, hours and note. Long details get their own line, so they wrap cleanly. */
export function formatSummary(resource: Resource, formatter: Formatter): string {
  const { hours, note } = resource;
  const action = formatAction(resource);
  const details = [hours && formatHours(hours, formatter), note].filter(Boolean).join(' · ');
  if (details === '') return action;
  const fitsOneLine = action.length + details.length <= MAX_SINGLE_LINE_LENGTH;
  return `${action}${fitsOneLine ? ' · ' : '\n'}${details}`;
}
