const ESM_ONLY_PACKAGES = [
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
];

/** Jest loads CommonJS only, so it must transform the packages that ship anything else. */
function getTransformIgnorePatterns(packagePatterns = []) {
  const alternatives = [...ESM_ONLY_PACKAGES, ...packagePatterns].join('|');
  return [`/node_modules/(?!(.*/node_modules/)?(${alternatives})/)`];
}

/** @type {import('jest').Config} */
const nodeProject = {
  testEnvironment: 'node',
  roots: ['dev', 'e2e', 'functions/src', 'scripts', 'src'].map((root) => `<rootDir>/${root}`),
  transformIgnorePatterns: getTransformIgnorePatterns(),
};

module.exports = { getTransformIgnorePatterns, nodeProject };
