import { relative } from 'node:path';
import { ScriptError } from '../tooling/processes';

const DEVELOPMENT_PATH = /^(dev|e2e|scripts)\/|^(src|functions)\/.*\.test\.tsx?$/;

/** Throws if any of a bundle's source files is development code. */
export function rejectDevelopmentSources(bundleName: string, sourcePaths: string[]): void {
  const developmentPaths = sourcePaths
    .map((path) => relative('.', path))
    .filter((path) => DEVELOPMENT_PATH.test(path));
  if (developmentPaths.length > 0) {
    throw new ScriptError(
      `The ${bundleName} bundle contains development code: ${developmentPaths.join(', ')}`,
    );
  }
}
