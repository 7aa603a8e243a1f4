import { isBuiltin } from 'node:module';
import { build } from 'esbuild';
import { dependencies } from '../../functions/package.json';
import { productionFunctionsBuild } from '../tooling/functionsBuild';
import { ScriptError } from '../tooling/processes';
import { rejectDevelopmentSources } from './developmentSources';

function isDeclared(importPath: string): boolean {
  return Object.keys(dependencies).some((name) => `${importPath}/`.startsWith(`${name}/`));
}

/** The workspace resolves the app's packages too; a deployment has only the declared ones. */
export async function checkFunctionsBundle(): Promise<string> {
  const { metafile } = await build({ ...productionFunctionsBuild, metafile: true });
  rejectDevelopmentSources('functions', Object.keys(metafile.inputs));
  const undeclaredImports = Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter(({ external }) => external)
    .map(({ path }) => path)
    .filter((path) => !isBuiltin(path) && !isDeclared(path));
  if (undeclaredImports.length > 0) {
    throw new ScriptError(
      `functions/package.json does not declare: ${[...new Set(undeclaredImports)].join(', ')}`,
    );
  }
  return 'functions: imports only declared packages, no development code';
}
