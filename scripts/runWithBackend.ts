// Usage: runWithBackend.ts <command> [arguments]
//
// Tests erase the emulators' data, so this script never attaches to emulators that it finds
// running: they may hold a developer's `npm run dev` data. It skips the start only inside
// another run of itself, which RAHLE_TEST_BACKEND marks.
import { build } from 'esbuild';
import { checkBackendPrerequisites, startBackend } from './tooling/backend';
import { devFunctionsBuild } from './tooling/functionsBuild';
import { runCommand, runScript, ScriptError } from './tooling/processes';

void runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) {
    throw new ScriptError('Usage: runWithBackend.ts <command> [arguments]');
  }
  if (process.env.RAHLE_TEST_BACKEND === 'running') {
    return runCommand(command, args);
  }

  await checkBackendPrerequisites();
  await build(devFunctionsBuild);
  console.log('Starting the emulators…');
  const backend = await startBackend();
  process.env.RAHLE_TEST_BACKEND = 'running';
  return Promise.race([runCommand(command, args), backend.failure]);
});
