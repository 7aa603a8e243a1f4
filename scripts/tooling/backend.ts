import { emulatorEnvironment } from '../../dev/emulatorEnvironment';
import { startMailServer } from '../../dev/mail/mailServer';
import { startMediaServer } from '../../dev/media/mediaServer';
import { PORTS, PROJECT_ID } from '../../dev/settings';
import { requireCommand, requireFreePorts } from './prerequisites';
import { startServerProcess, type ServerProcess } from './processes';

const { auth, firestore, functions, media, smtp } = PORTS;

const CLI_ENVIRONMENT = {
  NO_UPDATE_NOTIFIER: '1',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // The emulator starts a Node process for every concurrent call, by default up to 50.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
};

export async function checkBackendPrerequisites(): Promise<void> {
  requireCommand('firebase', 'Install the Firebase CLI: npm install --global firebase-tools@14');
  requireCommand('java', 'Install Java 17 or later, which the Firestore emulator needs.');
  await requireFreePorts({ auth, firestore, functions, media, smtp });
}

/** Starts the fake servers and the emulators, which load the built `dev/functions`. */
export async function startBackend(): Promise<ServerProcess> {
  Object.assign(process.env, emulatorEnvironment, CLI_ENVIRONMENT);
  await Promise.all([startMediaServer(), startMailServer()]);
  return startServerProcess({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--config=firebase.emulators.json',
      `--project=${PROJECT_ID}`,
      '--only=auth,firestore,functions',
      '--non-interactive',
    ],
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
  });
}
