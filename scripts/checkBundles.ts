import { mkdir } from 'node:fs/promises';
import { checkDevEntryPoint, checkReleaseBundle } from './checks/appBundles';
import { checkFunctionsBundle } from './checks/functionsBundle';
import { checkAutolinking, checkCodegen } from './checks/nativeModules';
import { runScript } from './tooling/processes';

const OUTPUT_DIRECTORY = 'build/bundles';

void runScript(async () => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  console.log(await checkFunctionsBundle());
  console.log(await checkAutolinking());
  console.log(await checkCodegen(OUTPUT_DIRECTORY));
  console.log(await checkReleaseBundle('android', OUTPUT_DIRECTORY));
  console.log(await checkReleaseBundle('ios', OUTPUT_DIRECTORY));
  console.log(await checkDevEntryPoint(OUTPUT_DIRECTORY));
});
