import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createEpub, type EpubSource } from '../../dev/books/createEpub';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'rahle-book-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function runBuildBook(source: EpubSource) {
  const epubPath = join(directory, 'book.epub');
  const outputDirectory = join(directory, 'output');
  writeFileSync(epubPath, createEpub(source));
  const args = [
    '--import',
    'tsx',
    join(__dirname, 'buildBook.ts'),
    epubPath,
    '--output-directory',
    outputDirectory,
  ];
  return { outputDirectory, ...spawnSync(process.execPath, args, { encoding: 'utf8' }) };
}

it('names the book file after the title', () => {
  const { outputDirectory } = runBuildBook({ title: 'IŞIK ve Gölge', chapters: ['<p>bir</p>'] });

  expect(readdirSync(outputDirectory)).toEqual([
    expect.stringMatching(/^isik-ve-golge-\w{8}\.json$/),
  ]);
});

it('succeeds with the key of the file that it wrote', () => {
  const { status, stdout, outputDirectory } = runBuildBook({ chapters: ['<p>bir</p>'] });

  expect(status).toBe(0);
  expect(stdout).toContain(`File key     ${readdirSync(outputDirectory)[0]}`);
});

it('exits with the cause of a refusal and writes nothing', () => {
  const { status, stderr, outputDirectory } = runBuildBook({ chapters: [] });

  expect(status).toBe(1);
  expect(stderr).toContain('the book is empty');
  expect(existsSync(outputDirectory)).toBe(false);
});
