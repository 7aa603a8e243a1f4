import { relative } from 'node:path';
import { runInContext, type Context } from 'node:vm';
import { name as appName } from '../../app.json';
import { waitUntil } from '../../dev/testing/waitUntil';
import { en } from '../../src/i18n/locales/en';
import { tr } from '../../src/i18n/locales/tr';
import { ScriptError } from '../tooling/processes';
import { createPhoneRuntime } from './phoneRuntime';

/** The reader's page with its fonts, and every screen but Home. */
const LAZY_PATH = /^src\/(assets\/generated\/|screens\/(?!home\/))/;

/** Replaces `rahle.config.json`, which is empty until the foundation fills it in. */
const SETTINGS = {
  firebase: { apiKey: 'demo', projectId: 'demo-rahle', appId: 'demo' },
  mediaBaseUrl: 'https://media.rahle.example',
  websiteUrl: 'https://rahle.example',
};

/** Home's first card on a new installation, in the language of either locale. */
const HOME_TEXTS = [tr.prayerTimes.noCityTitle, en.prayerTimes.noCityTitle];

type ModuleFactory = (...args: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...args: unknown[]) => void;

/** The module object is the fifth argument of a Metro factory. */
const exportSettings: ModuleFactory = (...args) => {
  (args[4] as { exports: unknown }).exports = SETTINGS;
};

/** Wraps Metro's `__d`. Returns the list to which each module's path is added when it runs. */
function recordEvaluatedPaths(context: Context, modulePaths: string[]): string[] {
  const evaluatedPaths: string[] = [];
  const remainingPaths = [...modulePaths];
  let defineModule: DefineModule;

  const defineRecordedModule: DefineModule = (factory, ...definitionArgs) => {
    const path = remainingPaths.shift() ?? '';
    defineModule(
      (...factoryArgs) => {
        evaluatedPaths.push(path);
        (path === 'rahle.config.json' ? exportSettings : factory)(...factoryArgs);
      },
      ...definitionArgs,
    );
  };

  Object.defineProperty(context, '__d', {
    get: () => defineRecordedModule,
    set: (value: DefineModule) => (defineModule = value),
  });
  return evaluatedPaths;
}

/**
 * Runs a release bundle until it has rendered Home. Throws if it logs an error, or evaluates a
 * module that must load lazily. `sourcePaths` are the source map's, in the bundle's order.
 */
export async function checkStartUp(bundleCode: string, sourcePaths: string[]): Promise<string> {
  const paths = sourcePaths.map((path) => relative('.', path));
  // Metro's polyfills precede the entry point, and are not modules.
  const modulePaths = paths.slice(paths.indexOf('index.js'));
  const { context, texts, errors } = createPhoneRuntime();
  const evaluatedPaths = recordEvaluatedPaths(context, modulePaths);

  runInContext(bundleCode, context, { displayErrors: false });
  context.RN$AppRegistry.runApplication(appName, { rootTag: 1, fabric: true });
  await waitUntil(() => errors.length > 0 || HOME_TEXTS.some((text) => texts.has(text)));

  if (errors.length > 0) {
    throw new ScriptError(`The release bundle logged errors at start-up:\n${errors.join('\n')}`);
  }
  const lazyPaths = evaluatedPaths.filter((path) => LAZY_PATH.test(path));
  if (lazyPaths.length > 0) {
    throw new ScriptError(`Start-up evaluates modules that must be lazy: ${lazyPaths.join(', ')}`);
  }
  return `renders Home with ${evaluatedPaths.length} of ${modulePaths.length} modules`;
}
