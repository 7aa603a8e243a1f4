import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { LIBRARIES_BY_LICENCE } from './credits';

const readLicence = (name) =>
  JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).license;

it('credits every runtime dependency under its own licence', () => {
  const expectedCredits = Object.keys(dependencies).map((name) => [name, readLicence(name)]);

  const credits = Object.entries(LIBRARIES_BY_LICENCE).flatMap(([licence, names]) =>
    names.map((name) => [name, licence]),
  );

  expect(Object.fromEntries(credits)).toEqual(Object.fromEntries(expectedCredits));
});
