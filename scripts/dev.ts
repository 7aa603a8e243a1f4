// Usage: npm run dev [-- --epub-directory <directory>]
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { context } from 'esbuild';
import { createServer } from 'vite';
import { createTestLogins } from '../dev/seed/accounts';
import { allSeeds } from '../dev/seed/allSeeds';
import { runSeeds } from '../dev/seed/seedContext';
import { HOST, PORTS } from '../dev/settings';
import { TEST_LOGIN_DEFAULTS, testLogins } from '../dev/testLogins';
import { checkBackendPrerequisites, startBackend } from './tooling/backend';
import { devFunctionsBuild } from './tooling/functionsBuild';
import { requireFreePorts } from './tooling/prerequisites';
import {
  runScript,
  ScriptError,
  startServerProcess,
  type ServerProcess,
} from './tooling/processes';

function parseEpubDirectory(): string | undefined {
  const { values } = parseArgs({ options: { 'epub-directory': { type: 'string' } } });
  const epubDirectory = values['epub-directory'];
  if (epubDirectory !== undefined && !existsSync(epubDirectory)) {
    throw new ScriptError(`--epub-directory "${epubDirectory}" does not exist.`);
  }
  return epubDirectory;
}

/** The emulator reloads the functions whenever their bundle changes. */
async function watchFunctions(): Promise<void> {
  const functionsBuild = await context(devFunctionsBuild);
  await functionsBuild.rebuild();
  await functionsBuild.watch();
}

function startMetro(): Promise<ServerProcess> {
  return startServerProcess({
    name: 'metro',
    command: 'react-native',
    args: ['start', `--port=${PORTS.metro}`, '--no-interactive'],
    readyPattern: /Welcome to Metro/,
  });
}

async function startPreview(): Promise<void> {
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
    server: { host: HOST, port: PORTS.preview, strictPort: true },
  });
  await server.listen();
}

function printSummary(logPaths: string[]): void {
  console.log(`\nRahle is running. Open http://${HOST}:${PORTS.preview} in a browser,`);
  console.log('or run "npm run android" or "npm run ios". Ctrl-C stops everything.\n');
  console.log('Addresses');
  for (const [name, port] of Object.entries(PORTS)) {
    console.log(`  ${name.padEnd(12)}${HOST}:${port}`);
  }
  console.log(`\nTest logins (password ${TEST_LOGIN_DEFAULTS.password})`);
  for (const [name, { email }] of Object.entries(testLogins)) {
    console.log(`  ${name.padEnd(12)}${email}`);
  }
  console.log(`\nLogs: ${logPaths.join(', ')}\n`);
}

void runScript(async () => {
  const epubDirectory = parseEpubDirectory();
  await checkBackendPrerequisites();
  await requireFreePorts({ metro: PORTS.metro, preview: PORTS.preview });

  console.log('Starting the emulators, Metro and the preview…');
  await watchFunctions();
  const [backend, metro] = await Promise.all([startBackend(), startMetro(), startPreview()]);
  console.log('Seeding…');
  await createTestLogins();
  await runSeeds(allSeeds, { epubDirectory });

  printSummary([backend.logPath, metro.logPath]);
  return Promise.race([backend.failure, metro.failure]);
});
