import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { firestore, parseDocument } from '../../functions/src/common/database';
import { LANGUAGES } from '../../src/features/common/schemas';
import {
  FOUNDATION_SETTINGS_PATH,
  foundationSettingsSchema,
} from '../../src/features/foundation/foundationSettings';
import { runScript, ScriptError } from '../tooling/processes';
import { renderPrivacyPage } from './renderPrivacyPage';

async function buildPrivacyPages(): Promise<void> {
  const { values } = parseArgs({
    options: { 'output-directory': { type: 'string', default: 'build/website' } },
  });
  const outputDirectory = values['output-directory'];
  const snapshot = await firestore.doc(FOUNDATION_SETTINGS_PATH).get();
  if (!snapshot.exists) {
    throw new ScriptError(
      `${FOUNDATION_SETTINGS_PATH} is missing; enter the foundation's details in the staff area`,
    );
  }
  const foundation = parseDocument(snapshot, foundationSettingsSchema);
  await mkdir(outputDirectory, { recursive: true });
  for (const language of LANGUAGES) {
    const path = join(outputDirectory, `privacy-${language}.html`);
    await writeFile(path, renderPrivacyPage(language, foundation));
    console.log(path);
  }
}

void runScript(buildPrivacyPages);
