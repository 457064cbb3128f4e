import type { ScreenState } from '../screenState';

export const selfCareStates: ScreenState[] = [];
