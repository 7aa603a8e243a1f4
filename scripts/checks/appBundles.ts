import { readFile, stat } from 'node:fs/promises';
import { ScriptError } from '../tooling/processes';
import { rejectDevelopmentSources } from './developmentSources';
import { runTool } from './runTool';
import { checkStartUp } from './startUp';

export type Platform = 'android' | 'ios';

const MAX_BYTECODE_MEGABYTES = 7;
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

/** Uses the options that the Gradle and Xcode release builds use. */
async function buildBundle(platform: Platform, entryFile: string, path: string): Promise<void> {
  await runTool('react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${path}`,
    `--sourcemap-output=${path}.map`,
  ]);
}

export async function checkReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): Promise<string> {
  const bundlePath = `${outputDirectory}/${platform}.js`;
  await buildBundle(platform, 'index.js', bundlePath);
  const sourceMap = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  rejectDevelopmentSources(platform, sourceMap.sources);

  const bytecodePath = `${outputDirectory}/${platform}.hbc`;
  const compilerFlags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  await runTool(HERMES_COMPILER, [...compilerFlags, '-out', bytecodePath, bundlePath]);
  const megabytes = (await stat(bytecodePath)).size / 1e6;
  const summary = `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`;
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new ScriptError(`${summary} exceeds the limit of ${MAX_BYTECODE_MEGABYTES} MB.`);
  }
  const startUpSummary = await checkStartUp(await readFile(bundlePath, 'utf8'), sourceMap.sources);
  return `${summary}, no development code, ${startUpSummary}`;
}

/** No test loads this entry point, because it imports the native adapters. */
export async function checkDevEntryPoint(outputDirectory: string): Promise<string> {
  await buildBundle('android', 'dev/phone/index.ts', `${outputDirectory}/dev.js`);
  return 'dev/phone/index.ts: bundles';
}
