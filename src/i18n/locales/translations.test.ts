import { en } from './en';
import { tr } from './tr';

/** Maps each key path to the sorted names of its sentence's placeholders. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    return [[path, [...new Set(node.match(/{{\w+/g))].sort()]];
  }
  return Object.entries(node).flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
}

it('has the same placeholders in both languages', () => {
  const withoutSingulars = (entries) =>
    Object.fromEntries(entries.filter(([path]) => !path.endsWith('_one')));

  expect(withoutSingulars(listPlaceholders(en))).toEqual(withoutSingulars(listPlaceholders(tr)));
});
