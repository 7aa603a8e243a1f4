import { resolve } from 'node:path';
import { rejectDevelopmentSources } from './developmentSources';

test.each(['dev/testLogins.ts', resolve('dev/testLogins.ts')])(
  'names the development file %s in a bundle',
  (path) => {
    const sourcePaths = ['index.js', path];

    expect(() => rejectDevelopmentSources('ios', sourcePaths)).toThrow(
      'The ios bundle contains development code: dev/testLogins.ts',
    );
  },
);

test("accepts a package's own dev directory", () => {
  const sourcePaths = [resolve('index.js'), resolve('node_modules/library/dev/index.js')];

  expect(() => rejectDevelopmentSources('ios', sourcePaths)).not.toThrow();
});
