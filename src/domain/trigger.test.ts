import { normalizeTriggerName } from './trigger';

test.each([
  ['Straße', 'STRASSE'],
  ['ΚΑΦΕΣ', 'καφες'],
  ['Bad  sleep', ' bad\u00a0sleep '],
  ['Ｗｏｒｋ', 'work'],
  ['Mum’s calls', "mum's calls"],
])('"%s" and "%s" are duplicates', (firstName, secondName) => {
  expect(normalizeTriggerName(firstName)).toBe(normalizeTriggerName(secondName));
});

test('names that differ in an accent are not duplicates', () => {
  expect(normalizeTriggerName('año')).not.toBe(normalizeTriggerName('ano'));
});
