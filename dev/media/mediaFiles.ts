import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

/** What the media server serves. Seeds and tests fill it. */
export const MEDIA_DIRECTORY = resolve(__dirname, '../../build/media');

export async function writeMediaFile(fileKey: string, content: string | Uint8Array): Promise<void> {
  const path = resolve(MEDIA_DIRECTORY, fileKey);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}
