import { fireEvent, screen } from '@testing-library/react-native';

import type { Database } from '../../src/services/database';
import { enterText, logMood, openTab, press } from '../actions';
import { seedTask } from '../reminders';
import { advanceTime, renderApp } from '../renderApp';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const SAVE_ERROR = 'Couldn’t save that. Please try again.';

async function openChecklist(titles: string[], now?: string) {
  const app = await renderApp({
    now,
    prepare: (_, database) => titles.forEach((title) => seedTask(database, title)),
  });
  await openTab('Self-Care');
  return app;
}

function getTask(name: string) {
  return screen.getByRole('checkbox', { name });
}

function listShownTitles() {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

function listCompletionDates(database: Database) {
  return database
    .getAllSync<{ date: string }>('SELECT date FROM taskCompletions ORDER BY date', [])
    .map(({ date }) => date);
}

function getHandle(title: string) {
  return screen.getByRole('button', { name: `Reorder ${title}` });
}

describe('completions', () => {
  test('acceptance check 7: a day later the task is unchecked and its completion is stored', async () => {
    const { services, database, restartApp } = await openChecklist(['Stretch']);
    await press('Stretch', 'checkbox');
    expect(getTask('Stretch')).toBeChecked();

    services.clock.state.offsetMs = 24 * HOUR_MS;
    await restartApp();
    await openTab('Self-Care');

    expect(getTask('Stretch')).not.toBeChecked();
    expect(listCompletionDates(database)).toEqual(['2027-01-10']);
  });

  test('a task checked at 23:50 is unchecked when the app resumes at 07:00', async () => {
    const app = await openChecklist(['Stretch'], '2027-01-10T23:50:00-08:00');
    await press('Stretch', 'checkbox');

    await app.leaveAndReturn(7 * HOUR_MS + 10 * MINUTE_MS);

    expect(getTask('Stretch')).not.toBeChecked();
    expect(listCompletionDates(app.database)).toEqual(['2027-01-10']);
  });

  test('the list resets at midnight while it is open', async () => {
    await openChecklist(['Stretch'], '2027-01-10T23:59:50-08:00');
    await press('Stretch', 'checkbox');
    expect(getTask('Stretch')).toBeChecked();

    await advanceTime(10_000);

    expect(getTask('Stretch')).not.toBeChecked();
  });

  test('unchecking deletes only today’s completion', async () => {
    const { database, leaveAndReturn } = await openChecklist(['Stretch']);
    await press('Stretch', 'checkbox');
    await leaveAndReturn(24 * HOUR_MS);
    await press('Stretch', 'checkbox');
    expect(listCompletionDates(database)).toEqual(['2027-01-10', '2027-01-11']);

    await press('Stretch', 'checkbox');

    expect(listCompletionDates(database)).toEqual(['2027-01-10']);
  });

  test('the progress card counts completions and praises a finished list', async () => {
    await openChecklist(['Stretch', 'Walk']);

    await press('Walk', 'checkbox');
    expect(screen.getByRole('img', { name: '1 of 2 done' })).toBeOnTheScreen();
    expect(screen.getByText('One small thing done')).toBeOnTheScreen();

    await press('Stretch', 'checkbox');
    expect(screen.getByText('You looked after yourself.')).toBeOnTheScreen();
  });

  test('Home shows the progress and the next task, and leads to the list', async () => {
    await openChecklist(['Stretch', 'Walk', 'Read']);
    await press('Stretch', 'checkbox');
    await openTab('Home');

    await press('Self-care today, 1 of 3 done, Next: Walk');

    expect(screen.getByRole('tab', { name: 'Self-Care' })).toBeSelected();
  });

  test('using the checklist after a low mood sends no analytics event', async () => {
    const { services } = await renderApp();
    await logMood('Low');
    const eventCount = services.analyticsTransport.events.length;

    await press('Open Self-Care Checklist');
    await press('Add task');
    await enterText('Title', 'Walk');
    await press('Daily reminder', 'switch');
    await press('Save');
    await press('Walk', 'checkbox');

    expect(services.analyticsTransport.events).toHaveLength(eventCount);
  });
});

describe('editing', () => {
  test('one tap on an idea adds it and stops offering it', async () => {
    await openChecklist([]);
    expect(screen.getByText('Add things that help you feel better.')).toBeOnTheScreen();

    await press('Add Slow breathing');

    expect(listShownTitles()).toEqual(['Slow breathing']);
    expect(screen.queryByRole('button', { name: 'Add Slow breathing' })).toBeNull();
  });

  test('a new task is trimmed and appended', async () => {
    await openChecklist(['Stretch']);

    await press('Add task');
    await enterText('Title', '  Call\nMum ');
    await press('Save');

    expect(listShownTitles()).toEqual(['Stretch', 'Call Mum']);
  });

  test('renaming keeps the task’s position and completion', async () => {
    await openChecklist(['Stretch', 'Walk']);
    await press('Stretch', 'checkbox');

    await press('Edit Stretch');
    await enterText('Title', 'Yoga');
    await press('Save');

    expect(listShownTitles()).toEqual(['Yoga', 'Walk']);
    expect(getTask('Yoga')).toBeChecked();
  });

  test('deleting a task deletes its completions', async () => {
    const { database } = await openChecklist(['Stretch', 'Walk']);
    await press('Stretch', 'checkbox');

    await press('Edit Stretch');
    await press('Delete task');
    await press('Delete');

    expect(listShownTitles()).toEqual(['Walk']);
    expect(listCompletionDates(database)).toEqual([]);
  });

  test.each([
    ['   ', 'Type a title first.'],
    ['a'.repeat(81), 'That’s 1 character too long.'],
  ])('the title "%s" is refused with its reason', async (title, message) => {
    const { database } = await openChecklist([]);
    await press('Add task');

    await enterText('Title', title);
    await press('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(database.getAllSync('SELECT id FROM tasks', [])).toEqual([]);
  });

  test('an emoji as the 80th character is saved whole', async () => {
    const title = `${'a'.repeat(79)}🌱`;
    await openChecklist([]);

    await press('Add task');
    await enterText('Title', title);
    await press('Save');

    expect(listShownTitles()).toEqual([title]);
  });

  test('Back asks before a typed title is discarded', async () => {
    await openChecklist([]);
    await press('Add task');
    await enterText('Title', 'Walk');

    await press('Back');
    await press('Keep editing');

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
    ['checking a task', () => press('A', 'checkbox')],
    ['adding an idea', () => press('Add Stretch')],
  ])('%s shows an error and changes nothing', async (_, runAction) => {
    await openFailingChecklist();

    await runAction();

    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();
    expect(listShownTitles()).toEqual(['A', 'B']);
    expect(getTask('A')).not.toBeChecked();
  });

  test('the editor keeps the title, and a second Save works', async () => {
    const { databaseStorage } = await openFailingChecklist();
    await press('Add task');
    await enterText('Title', 'Walk');
    await press('Save');
    expect(screen.getByText(SAVE_ERROR)).toBeOnTheScreen();

    databaseStorage.state.isWriteFailing = false;
    await press('Save');

    expect(listShownTitles()).toEqual(['A', 'B', 'Walk']);
  });

  test('deleting shows an error and keeps the editor open', async () => {
    await openFailingChecklist();
    await press('Edit A');

    await press('Delete task');
    await press('Delete');

    expect(screen.getByText('Couldn’t delete the task. Please try again.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('A')).toBeOnTheScreen();
  });
});
