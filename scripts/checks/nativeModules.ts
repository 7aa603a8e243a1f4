import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dependencies } from '../../package.json';
import { ScriptError } from '../tooling/processes';
import { runTool } from './runTool';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: { android: unknown; ios: unknown } } | undefined>;
}

export async function checkAutolinking(): Promise<string> {
  const config: AutolinkingConfig = JSON.parse(await runTool('react-native', ['config']));
  const nativePackages = Object.keys(dependencies).filter((name) =>
    existsSync(`node_modules/${name}/android/build.gradle`),
  );
  const unlinkedPackages = nativePackages.filter((name) => {
    const platforms = config.dependencies[name]?.platforms;
    return !platforms?.android || !platforms.ios;
  });
  if (unlinkedPackages.length > 0) {
    throw new ScriptError(`Not autolinked on both platforms: ${unlinkedPackages.join(', ')}`);
  }
  return `autolinking: ${nativePackages.length} native packages on both platforms`;
}

export async function checkCodegen(outputDirectory: string): Promise<string> {
  await runTool(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}/codegen`,
  ]);
  const moduleProviders = await readFile(
    `${outputDirectory}/codegen/build/generated/ios/ReactCodegen/RCTModuleProviders.mm`,
    'utf8',
  );
  if (moduleProviders.includes('RNDatePicker')) {
    throw new ScriptError('The react-native-date-picker patch is not applied; run "npm ci".');
  }
  return 'codegen: generates both platforms';
}
