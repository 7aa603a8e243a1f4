// Bundles the reader's script, styles and fonts into one HTML document for its WebView.
import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { build } from 'esbuild';
import subsetFont from 'subset-font';

const SOURCE_DIRECTORY = 'src/features/reader/page';
const OUTPUT_PATH = 'src/assets/generated/readerPage.ts';

type CodePointRange = [first: number, last: number];

// Western European and Turkish letters, the letters and marks of transliteration, and punctuation.
const LATIN_RANGES: CodePointRange[] = [
  [0x20, 0x17f],
  [0x18f, 0x18f],
  [0x1e6, 0x1e7],
  [0x259, 0x259],
  [0x2b9, 0x2bf],
  [0x300, 0x331],
  [0x1e00, 0x1e9e],
  [0x2010, 0x203a],
  [0x20ac, 0x20ba],
];

// The Arabic block, which includes Ottoman letters, the joiners, and the honorific ligatures.
const ARABIC_RANGES: CodePointRange[] = [
  [0x600, 0x6ff],
  [0x200c, 0x200d],
  [0xfd3e, 0xfd3f],
  [0xfdf2, 0xfdfd],
];

// Small capitals, figure styles and other alternates would add half to each face's size.
const LATIN_FEATURES = ['ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk'];

interface FontFace {
  path: string;
  ranges: CodePointRange[];
  /** The OpenType features to keep; by default, all. */
  features?: string[];
  descriptors: string;
}

const FONT_FACES: FontFace[] = [
  {
    path: 'src/assets/fonts/Literata-Regular.ttf',
    ranges: LATIN_RANGES,
    features: LATIN_FEATURES,
    descriptors: 'font-family:Literata',
  },
  {
    path: 'src/assets/fonts/Literata-SemiBold.ttf',
    ranges: LATIN_RANGES,
    features: LATIN_FEATURES,
    descriptors: 'font-family:Literata;font-weight:600',
  },
  {
    path: require.resolve('@expo-google-fonts/literata/400Regular_Italic/Literata_400Regular_Italic.ttf'),
    ranges: LATIN_RANGES,
    features: LATIN_FEATURES,
    descriptors: 'font-family:Literata;font-style:italic',
  },
  {
    path: 'src/assets/fonts/Amiri-Regular.ttf',
    ranges: ARABIC_RANGES,
    // At one font size, Amiri's letters look smaller than Literata's.
    descriptors: 'font-family:Amiri;size-adjust:118%',
  },
];

async function createFontFaceRule({
  path,
  ranges,
  features,
  descriptors,
}: FontFace): Promise<string> {
  const codePoints = ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
  // Not inline, because @types/subset-font lacks the library's two newer options.
  const options = { targetFormat: 'woff2', noHinting: true, keepFeatures: features } as const;
  const font = await subsetFont(await readFile(path), String.fromCodePoint(...codePoints), options);
  const unicodeRange = ranges.map(
    ([first, last]) => `U+${first.toString(16)}-${last.toString(16)}`,
  );
  const source = `url(data:font/woff2;base64,${font.toString('base64')})`;
  return `@font-face{${descriptors};unicode-range:${unicodeRange.join()};src:${source}}`;
}

async function bundleFile(fileName: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`${SOURCE_DIRECTORY}/${fileName}`],
    bundle: true,
    minify: true,
    write: false,
    // The WebViews of iOS 15 and of an Android phone that is a few years out of date.
    target: ['ios15', 'chrome90'],
  });
  return outputFiles.map((file) => file.text).join('');
}

function getHashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

function createDocument(script: string, style: string): string {
  // The hashes admit this script and this style sheet, and none that a book brings.
  const policy = [
    "default-src 'none'",
    `script-src ${getHashSource(script)}`,
    `style-src ${getHashSource(style)}`,
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">',
    `<style>${style}</style></head><body><script>${script}</script></body></html>`,
  ].join('');
}

async function buildReaderPage(): Promise<void> {
  const [script, ...styles] = await Promise.all([
    bundleFile('main.ts'),
    bundleFile('page.css'),
    ...FONT_FACES.map(createFontFaceRule),
  ]);
  const html = createDocument(script, styles.join(''));
  await mkdir(dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(
    OUTPUT_PATH,
    `export const READER_PAGE_HTML: string = ${JSON.stringify(html)};\n`,
  );
}

void buildReaderPage();
