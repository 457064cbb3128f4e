import { screen } from '@testing-library/react-native';

import { listUserResources } from '../../src/db/resources';
import { enterText, pressControl } from '../actions';
import { openResources, seedResource } from '../resources';

async function openNewResource(typeLabel: string, value: string) {
  const app = await openResources();
  await pressControl('Add resource');
  await pressControl(typeLabel, 'radio');
  await enterText('Title', 'Support group');
  await enterText(/^(Phone number|Web address)$/, value);
  return app;
}

async function openTherapistMenu() {
  const app = await openResources({ prepare: (_, database) => seedResource(database) });
  await pressControl(/^Options for My therapist/);
  return app;
}

test.each([
  ['Phone', '(202) 555-0142', { kind: 'phone', phoneNumber: '2025550142' }],
  ['Text', '+44 20 7946 0000', { kind: 'text', phoneNumber: '+442079460000', body: null }],
  ['Web', 'example.org', { kind: 'web', url: 'https://example.org' }],
])('a %s resource typed as %j is listed and opens', async (typeLabel, value, expectedLink) => {
  const { services } = await openNewResource(typeLabel, value);
  await enterText('Note', 'Tuesdays');
  await pressControl('Save');

  await pressControl(/^Support group, .* · Tuesdays$/);

  expect(services.links.openedLinks).toEqual([expectedLink]);
});

test.each([
  ['Web', 'ftp://example.org', 'Only http and https addresses can be opened.'],
  ['Phone', '202 555 0142 x12', /An extension or keyword can go in the note/],
])('the %s value %j is refused and stays in its field', async (typeLabel, value, expectedError) => {
  const { database } = await openNewResource(typeLabel, value);

  await pressControl('Save');

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  expect(screen.getByDisplayValue(value)).toBeOnTheScreen();
  expect(listUserResources(database)).toEqual([]);
});

test.each([
  ['Title', ' ', 'Type a title first.'],
  ['Title', 'a'.repeat(81), 'That’s 1 character too long.'],
  ['Note', 'a'.repeat(202), 'That’s 2 characters too long.'],
])('an invalid %s is refused with its message (%#)', async (label, text, expectedError) => {
  const { database } = await openNewResource('Phone', '555-0142');
  await enterText(label, text);

  await pressControl('Save');

  expect(screen.getByRole('alert', { name: expectedError })).toBeOnTheScreen();
  expect(listUserResources(database)).toEqual([]);
});

test('a title may end in an emoji at its 80th character', async () => {
  const { database } = await openNewResource('Phone', '555-0142');
  const title = `${'a'.repeat(79)}🌿`;
  await enterText('Title', title);

  await pressControl('Save');

  expect(listUserResources(database)).toMatchObject([{ title }]);
});

test('leaving with typed text asks first', async () => {
  await openNewResource('Phone', '555-0142');

  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Support group')).toBeOnTheScreen();
});

test('a failed save keeps the input, and a retry stores one resource', async () => {
  const { services, database } = await openNewResource('Phone', '555-0142');
  services.databaseStorage.state.isWriteFailing = true;
  await pressControl('Save');
  expect(screen.getByText('Couldn’t save that. Please try again.')).toBeOnTheScreen();

  services.databaseStorage.state.isWriteFailing = false;
  await pressControl('Save');

  expect(listUserResources(database)).toMatchObject([{ value: '555-0142' }]);
});

test('editing replaces the resource in the list', async () => {
  const { database } = await openTherapistMenu();
  await pressControl('Edit');

  await enterText('Phone number', '555-0199');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'My therapist, Call 555-0199' })).toBeOnTheScreen();
  expect(listUserResources(database)).toHaveLength(1);
});

test('deleting from the menu removes the resource only after confirmation', async () => {
  const { database } = await openTherapistMenu();
  await pressControl('Delete');
  expect(listUserResources(database)).toHaveLength(1);

  await pressControl('Delete');

  expect(screen.queryByText('My therapist')).toBeNull();
});

test('deleting from the editor returns to the list', async () => {
  await openTherapistMenu();
  await pressControl('Edit');

  await pressControl('Delete resource');
  await pressControl('Delete');

  expect(screen.getByText('Add someone you trust')).toBeOnTheScreen();
});

test('a failed deletion is reported and keeps the resource', async () => {
  const { services } = await openTherapistMenu();
  services.databaseStorage.state.isWriteFailing = true;

  await pressControl('Delete');
  await pressControl('Delete');

  expect(screen.getByText('Couldn’t delete that resource. Please try again.')).toBeOnTheScreen();
  expect(screen.getByText('My therapist')).toBeOnTheScreen();
});
