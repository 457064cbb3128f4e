import { screen } from '@testing-library/react-native';

import { enterText, logMood, openTab, pressControl } from '../actions';
import { getTask, listCompletionDates, openChecklist } from '../checklist';
import { advanceTime, renderApp } from '../renderApp';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

test('acceptance check 7: a day later the task is unchecked and its completion is stored', async () => {
  const { services, database, restartApp } = await openChecklist(['Stretch']);
  await pressControl('Stretch', 'checkbox');
  expect(getTask('Stretch')).toBeChecked();

  services.clock.state.offsetMs = 24 * HOUR_MS;
  await restartApp();
  await openTab('Self-Care');

  expect(getTask('Stretch')).not.toBeChecked();
  expect(listCompletionDates(database)).toEqual(['2027-01-10']);
});

test('a task checked at 23:50 is unchecked when the app resumes at 07:00', async () => {
  const app = await openChecklist(['Stretch'], '2027-01-10T23:50:00-08:00');
  await pressControl('Stretch', 'checkbox');

  await app.leaveAndReturn(7 * HOUR_MS + 10 * MINUTE_MS);

  expect(getTask('Stretch')).not.toBeChecked();
  expect(listCompletionDates(app.database)).toEqual(['2027-01-10']);
});

test('the list resets at midnight while it is open', async () => {
  await openChecklist(['Stretch'], '2027-01-10T23:59:50-08:00');
  await pressControl('Stretch', 'checkbox');
  expect(getTask('Stretch')).toBeChecked();

  await advanceTime(10_000);

  expect(getTask('Stretch')).not.toBeChecked();
});

test('unchecking deletes only today’s completion', async () => {
  const { database, leaveAndReturn } = await openChecklist(['Stretch']);
  await pressControl('Stretch', 'checkbox');
  await leaveAndReturn(24 * HOUR_MS);
  await pressControl('Stretch', 'checkbox');
  expect(listCompletionDates(database)).toEqual(['2027-01-10', '2027-01-11']);

  await pressControl('Stretch', 'checkbox');

  expect(listCompletionDates(database)).toEqual(['2027-01-10']);
});

test('the progress card counts completions and has a message for a completed list', async () => {
  await openChecklist(['Stretch', 'Walk']);

  await pressControl('Walk', 'checkbox');
  expect(screen.getByRole('img', { name: '1 of 2 done' })).toBeOnTheScreen();
  expect(screen.getByText('One small thing done')).toBeOnTheScreen();

  await pressControl('Stretch', 'checkbox');
  expect(screen.getByText('You looked after yourself.')).toBeOnTheScreen();
});

test('Home shows the progress and the next task, and leads to the list', async () => {
  await openChecklist(['Stretch', 'Walk', 'Read']);
  await pressControl('Stretch', 'checkbox');
  await openTab('Home');

  await pressControl('Self-care today, 1 of 3 done, Next: Walk');

  expect(screen.getByRole('tab', { name: 'Self-Care' })).toBeSelected();
});

test('using the checklist after a low mood sends no analytics event', async () => {
  const { services } = await renderApp();
  await logMood('Low');
  const eventCount = services.analyticsTransport.events.length;

  await pressControl('Open Self-Care Checklist');
  await pressControl('Add task');
  await enterText('Title', 'Walk');
  await pressControl('Daily reminder', 'switch');
  await pressControl('Save');
  await pressControl('Walk', 'checkbox');

  expect(services.analyticsTransport.events).toHaveLength(eventCount);
});
