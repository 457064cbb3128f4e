import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

type Name = string | RegExp;

const PAINT_DELAY_MS = 50;

const user = userEvent.setup();

/** Taps the one visible control that has `role` and the accessible name `name`. */
export async function pressControl(name: Name, role = 'button') {
  // `name` also matches text inside a control, so an exact label takes precedence.
  const labelledControl = screen
    .queryAllByRole(role, { name })
    .find((control) => control.props.accessibilityLabel === name);
  await user.press(labelledControl ?? screen.getByRole(role, { name }));
  await advanceTime();
}

/** Lets work start that waits for its busy state to be painted. */
export async function waitForPaint() {
  await advanceTime(PAINT_DELAY_MS);
}

export async function openTab(name: string) {
  await pressControl(name, 'tab');
}

/** Replaces the text of the field that has the label `label`. */
export async function enterText(label: Name, text: string) {
  const field = screen.getAllByLabelText(label).find(({ type }) => String(type) === 'TextInput');
  await user.paste(field!, text);
  await advanceTime();
}

/** Opens the DateTimeRow named `title` and picks `value`: YYYY-MM-DD or HH:mm. */
export async function pickDateTime(title: string, value: string) {
  await pressControl(new RegExp(`^${title}, `));
  await enterText('Picker value', value);
  await pressControl('Done');
}

/** Logs a check-in from Home in two taps. */
export async function logMood(moodLabel: string) {
  await pressControl(moodLabel);
  await pressControl('Save');
}

export async function openTriggerStep(moodLabel = 'Good') {
  await pressControl(moodLabel);
  await pressControl('Next');
}

export async function openDetailsStep(moodLabel = 'Good') {
  await openTriggerStep(moodLabel);
  await pressControl('Next');
}

export async function addTrigger(name: string) {
  await enterText('Add trigger', name);
  await pressControl('Add');
}
