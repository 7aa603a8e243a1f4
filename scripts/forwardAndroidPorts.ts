// Makes 127.0.0.1 on the connected Android device reach the emulators on this computer.
import { PORTS } from '../dev/settings';
import { requireCommand } from './tooling/prerequisites';
import { runCommand, runScript, ScriptError } from './tooling/processes';

void runScript(async () => {
  requireCommand('adb', "Add the Android SDK's platform-tools directory to PATH.");
  for (const port of Object.values(PORTS)) {
    if ((await runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`])) !== 0) {
      throw new ScriptError(
        `adb cannot forward port ${port}. Connect one phone or virtual device.`,
      );
    }
  }
});
