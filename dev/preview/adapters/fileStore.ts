import { openDB } from 'idb';
import type { DownloadOptions, FileStore } from '../../../src/services/fileStore';

const STORE_NAME = 'files';

function getDescendantRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

function readBody(response: Response, onProgress: DownloadOptions['onProgress']): Promise<string> {
  let receivedBytes = 0;
  const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(byteCounter)).text();
}

/** Keeps text files in IndexedDB by path. A directory exists only as its files' common prefix. */
export function createBrowserFileStore(): FileStore {
  const database = openDB<{ files: { key: string; value: string } }>('rahle-files', 1, {
    upgrade: (newDatabase) => void newDatabase.createObjectStore(STORE_NAME),
  });

  async function writeText(path: string, text: string): Promise<void> {
    await (await database).put(STORE_NAME, text, path);
  }

  return {
    async readText(path) {
      const text = await (await database).get(STORE_NAME, path);
      if (text === undefined) {
        throw new Error(`${path} does not exist`);
      }
      return text;
    },
    writeText,
    createDirectory: () => Promise.resolve(),
    async listDirectory(path) {
      const paths = await (await database).getAllKeys(STORE_NAME, getDescendantRange(path));
      return [...new Set(paths.map((file) => file.slice(path.length + 1).replace(/\/.*/, '')))];
    },
    async remove(path) {
      await (await database).delete(STORE_NAME, path);
      await (await database).delete(STORE_NAME, getDescendantRange(path));
    },
    async downloadFile(url, path, { signal, onProgress }) {
      const response = await fetch(url, { signal });
      await writeText(path, await readBody(response, onProgress));
      return response.status;
    },
  };
}
