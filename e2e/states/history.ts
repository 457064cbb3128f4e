import type { ScreenState } from '../screenState';

export const historyStates: ScreenState[] = [];
