import { getResourceValueError, RESOURCE_TYPES } from '../../domain/resource';
import { HELP_CATEGORIES } from './helpCategories';
import { getRegion, INTERNATIONAL_DIRECTORY, listCrisisLines, REGIONS } from './regions';

const regionalResources = REGIONS.flatMap(({ resources }) => resources);
const allResources = [...regionalResources, INTERNATIONAL_DIRECTORY];

test('every bundled resource has a unique id', () => {
  expect(new Set(allResources.map(({ id }) => id)).size).toBe(allResources.length);
});

test('every bundled resource has a known type and a value that can be opened', () => {
  const invalidResources = allResources.filter(
    ({ type, value }) => !RESOURCE_TYPES.includes(type) || getResourceValueError(type, value),
  );

  expect(invalidResources).toEqual([]);
});

test('the categories in the data are exactly those that the screens list', () => {
  expect(new Set(regionalResources.map(({ category }) => category))).toEqual(
    new Set(['crisis', ...HELP_CATEGORIES.map(({ id }) => id)]),
  );
});

test.each(REGIONS.filter(({ code }) => code !== 'ZZ'))(
  '$name has an emergency number, and a phone line first among its crisis lines',
  (region) => {
    expect(region.emergencyNumber).toMatch(/^\d{3}$/);
    expect(listCrisisLines(region)[0]).toMatchObject({ category: 'crisis', type: 'phone' });
  },
);

test.each(['BR', 'constructor', null])('region code %j gets only the directory', (regionCode) => {
  expect(listCrisisLines(getRegion(regionCode))).toEqual([INTERNATIONAL_DIRECTORY]);
});
