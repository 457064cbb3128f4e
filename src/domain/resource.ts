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
