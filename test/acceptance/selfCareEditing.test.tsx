import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, openTab, pressControl } from '../actions';
import { getTask, listCompletionDates, listShownTitles, openChecklist } from '../checklist';
import { advanceTime } from '../renderApp';

const SAVE_ERROR = 'Couldn’t save that. Please try again.';

function getHandle(title: string) {
  return screen.getByRole('button', { name: `Reorder ${title}` });
}

describe('editing', () => {
  test('one tap on an idea adds it and stops offering it', async () => {
    await openChecklist([]);
    expect(screen.getByText('Add things that help you feel better.')).toBeOnTheScreen();

    await pressControl('Add Slow breathing');

    expect(listShownTitles()).toEqual(['Slow breathing']);
    expect(screen.queryByRole('button', { name: 'Add Slow breathing' })).toBeNull();
  });

  test('a new task is trimmed and appended', async () => {
    await openChecklist(['Stretch']);

    await pressControl('Add task');
    await enterText('Title', '  Call\nMum ');
    await pressControl('Save');

    expect(listShownTitles()).toEqual(['Stretch', 'Call Mum']);
  });

  test('renaming keeps the task’s position and completion', async () => {
    await openChecklist(['Stretch', 'Walk']);
    await pressControl('Stretch', 'checkbox');

    await pressControl('Edit Stretch');
    await enterText('Title', 'Yoga');
    await pressControl('Save');

    expect(listShownTitles()).toEqual(['Yoga', 'Walk']);
    expect(getTask('Yoga')).toBeChecked();
  });

  test('deleting a task deletes its completions', async () => {
    const { database } = await openChecklist(['Stretch', 'Walk']);
    await pressControl('Stretch', 'checkbox');

    await pressControl('Edit Stretch');
    await pressControl('Delete task');
    await pressControl('Delete');

    expect(listShownTitles()).toEqual(['Walk']);
    expect(listCompletionDates(database)).toEqual([]);
  });

  test.each([
    ['   ', 'Type a title first.'],
    ['a'.repeat(81), 'That’s 1 character too long.'],
  ])('the title "%s" is refused with its reason', async (title, message) => {
    const { database } = await openChecklist([]);
    await pressControl('Add task');

    await enterText('Title', title);
    await pressControl('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(database.getAllSync('SELECT id FROM tasks', [])).toEqual([]);
  });

  test('an emoji as the 80th character is saved whole', async () => {
    const title = `${'a'.repeat(79)}🌱`;
    await openChecklist([]);

    await pressControl('Add task');
    await enterText('Title', title);
    await pressControl('Save');

    expect(listShownTitles()).toEqual([title]);
  });

  test('Back asks before a typed title is discarded', async () => {
    await openChecklist([]);
    await pressControl('Add task');
    await enterText('Title', 'Walk');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByDisplayValue('Walk')).toBeOnTheScreen();
  });
});

describe('screen reader actions', () => {
  test.each([
    ['moveUp', ['B', 'A', 'C']],
    ['moveDown', ['A', 'C', 'B']],
  ])('%s stores the new order', async (actionName, expectedTitles) => {
    const { restartApp } = await openChecklist(['A', 'B', 'C']);

    fireEvent(getHandle('B'), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
    await restartApp();
    await openTab('Self-Care');

    expect(listShownTitles()).toEqual(expectedTitles);
  });

  test('the first task cannot move up and the last cannot move down', async () => {
    await openChecklist(['A', 'B']);

    expect(getHandle('A').props.accessibilityActions).toMatchObject([{ label: 'Move down' }]);
    expect(getHandle('B').props.accessibilityActions).toMatchObject([{ label: 'Move up' }]);
  });
});

describe('when a write fails', () => {
  async function openFailingChecklist() {
    const { services } = await openChecklist(['A', 'B']);
    services.databaseStorage.state.isWriteFailing = true;
    return services;
  }

  test.each([
    ['checking a task', () => pressControl('A', 'checkbox')],
    ['adding an idea', () => pressControl('Add Stretch')],
  ])('%s shows an error and changes nothing', async (_, runAction) => {
    await openFailingChecklist();

    await runAction();

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(listShownTitles()).toEqual(['A', 'B']);
    expect(getTask('A')).not.toBeChecked();
  });

  test('the editor keeps the title, and a second Save works', async () => {
    const { databaseStorage } = await openFailingChecklist();
    await pressControl('Add task');
    await enterText('Title', 'Walk');
    await pressControl('Save');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();

    databaseStorage.state.isWriteFailing = false;
    await pressControl('Save');

    expect(listShownTitles()).toEqual(['A', 'B', 'Walk']);
  });

  test('deleting shows an error and keeps the editor open', async () => {
    await openFailingChecklist();
    await pressControl('Edit A');

    await pressControl('Delete task');
    await pressControl('Delete');

    expect(screen.getByText('Couldn’t delete the task. Please try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('A')).toBeOnTheScreen();
  });
});
