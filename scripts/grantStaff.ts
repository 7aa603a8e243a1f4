import { parseArgs } from 'node:util';
import { emulatorEnvironment } from '../dev/emulatorEnvironment';
import { emailSchema } from '../src/features/common/schemas';
import { runScript, ScriptError } from './tooling/processes';

const USAGE = 'Usage: npm run staff:grant -- <email> [--emulator]';

async function grantStaff(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { emulator: { type: 'boolean' } },
  });
  const { data: email } = emailSchema.safeParse(positionals[0]);
  if (!email || positionals.length > 1) {
    throw new ScriptError(
      `Expected one e-mail address, received "${positionals.join(' ')}". ${USAGE}`,
    );
  }
  if (values.emulator) {
    Object.assign(process.env, emulatorEnvironment);
  } else if (!process.env.GOOGLE_APPLICATION_CREDENTIALS) {
    throw new ScriptError(
      'Set GOOGLE_APPLICATION_CREDENTIALS to a service account key file of the Firebase project, ' +
        'or pass --emulator while `npm run dev` is running.',
    );
  }

  // The Admin SDK reads the environment when this module loads.
  const { grantStaffByEmail } = await import('../functions/src/account/roles');
  await grantStaffByEmail(email);
  console.log(`${email} is now staff.`);
}

void runScript(grantStaff);
