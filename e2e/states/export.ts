import type { ScreenState } from '../screenState';

export const exportStates: ScreenState[] = [];
