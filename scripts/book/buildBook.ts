import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { runScript, ScriptError } from '../tooling/processes';
import { convertEpub } from './convertEpub';
import { writeBookFiles } from './writeBookFiles';

const USAGE = 'usage: npm run book:build -- <file.epub> --output-directory <directory>';
const NOT_IN_EPUB = '(not in the EPUB)';

async function buildBook(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'output-directory': { type: 'string' } },
  });
  const [epubPath] = positionals;
  const outputDirectory = values['output-directory'];
  if (!epubPath || positionals.length > 1 || !outputDirectory) {
    throw new ScriptError(USAGE);
  }

  const book = await convertEpub(await readFile(epubPath));
  const { fileKey, coverKey, sizeBytes } = await writeBookFiles(book, outputDirectory);
  const { title, author, description, licence } = book.metadata;

  book.warnings.forEach((warning) => console.warn(`Warning: ${warning}`));
  console.log(`Wrote ${book.bookFile.chapters.length} chapters (${sizeBytes} bytes) to ${outputDirectory}.
Upload the files to the media base URL, then enter these in the staff area, as a free book:

  Title        ${title || NOT_IN_EPUB}
  Author       ${author || NOT_IN_EPUB}
  Description  ${description || NOT_IN_EPUB}
  Licence      ${licence || NOT_IN_EPUB}
  File key     ${fileKey}
  Cover key    ${coverKey ?? '(leave empty: the EPUB has no cover, so the app draws one)'}`);
}

void runScript(buildBook);
