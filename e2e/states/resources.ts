import type { ScreenState } from '../screenState';

export const resourceStates: ScreenState[] = [];
