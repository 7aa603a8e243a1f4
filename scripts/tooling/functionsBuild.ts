import type { BuildOptions } from 'esbuild';

const sharedOptions: BuildOptions = {
  bundle: true,
  // Firebase installs the packages that functions/package.json lists.
  packages: 'external',
  platform: 'node',
  target: 'node20',
  charset: 'utf8',
  // Keeps the city index in its own file, which only the functions that need it read.
  loader: { '.json': 'copy' },
  assetNames: '[name]',
  logLevel: 'warning',
};

export const productionFunctionsBuild: BuildOptions = {
  ...sharedOptions,
  entryPoints: ['functions/src/index.ts'],
  outfile: 'functions/lib/index.js',
};

export const devFunctionsBuild: BuildOptions = {
  ...sharedOptions,
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
};
