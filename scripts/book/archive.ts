import { posix } from 'node:path';
import { unescape } from 'node:querystring';
import { crc32 } from 'node:zlib';
import { unzipSync } from 'fflate';
import { ConversionError } from './conversionError';

const MAX_UNPACKED_BYTES = 100_000_000;
const DIRECTORY_RECORD_SIGNATURE = 'PK\x01\x02';
const CHECKSUM_OFFSET = 16;

/** The files of an EPUB, by their paths from its root. */
export type Archive = Map<string, Uint8Array>;

function unzipArchive(epub: Uint8Array): Archive {
  let unpackedBytes = 0;
  try {
    const files = unzipSync(epub, {
      // Called before each file is inflated, so an oversized archive is never unpacked.
      filter: ({ originalSize }) => {
        unpackedBytes += originalSize;
        if (unpackedBytes > MAX_UNPACKED_BYTES) {
          throw new ConversionError(`the book is over ${MAX_UNPACKED_BYTES / 1e6} MB unpacked`);
        }
        return true;
      },
    });
    return new Map(Object.entries(files).map(([path, bytes]) => [path.normalize(), bytes]));
  } catch (error) {
    throw error instanceof ConversionError
      ? error
      : new ConversionError(`the file is damaged or is not an EPUB (${String(error)})`);
  }
}

/** The CRC-32 of every record in the archive's central directory. */
function listChecksums(epub: Buffer): Set<number> {
  const checksums = new Set<number>();
  let offset = epub.indexOf(DIRECTORY_RECORD_SIGNATURE);
  while (offset >= 0 && offset + CHECKSUM_OFFSET + 4 <= epub.length) {
    checksums.add(epub.readUInt32LE(offset + CHECKSUM_OFFSET));
    offset = epub.indexOf(DIRECTORY_RECORD_SIGNATURE, offset + 1);
  }
  return checksums;
}

export function openArchive(epub: Uint8Array): Archive {
  const archive = unzipArchive(epub);
  // fflate verifies no checksum, and a damaged stream often inflates to plausible, wrong text.
  const checksums = listChecksums(Buffer.from(epub));
  for (const [path, bytes] of archive) {
    if (!checksums.has(crc32(bytes))) {
      throw new ConversionError(`the book is damaged: ${path} does not match its checksum`);
    }
  }
  return archive;
}

export function readText(archive: Archive, path: string): string {
  const bytes = archive.get(path);
  if (!bytes) {
    throw new ConversionError(`the book is damaged: ${path} is missing`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ConversionError(`the book is damaged: ${path} is not UTF-8 text`);
  }
}

export function isRemote(href: string): boolean {
  return /^\s*([a-z][a-z\d+.-]*:|\/\/)/i.test(href);
}

/** Resolves `href`, as written in the file at `basePath`, to `path` or `path#id`. */
export function resolveHref(basePath: string, href: string): string {
  const [path = '', id] = href
    .trim()
    .split('#')
    .map((part) => unescape(part).normalize());
  const resolvedPath = path ? posix.resolve('/', posix.dirname(basePath), path).slice(1) : basePath;
  return id ? `${resolvedPath}#${id}` : resolvedPath;
}
