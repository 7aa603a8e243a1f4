import type { FileStore } from '../../src/services/fileStore';

/** A `FileStore` whose downloads come from `bodiesByUrl`, and whose files a test can inspect. */
export function createMemoryFileStore(
  bodiesByUrl: Record<string, string> = {},
): FileStore & { files: Map<string, string> } {
  const files = new Map<string, string>();
  const listDescendants = (path: string): string[] =>
    [...files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));

  return {
    files,
    async readText(path) {
      const text = files.get(path);
      if (text === undefined) {
        throw new Error(`${path} does not exist`);
      }
      return text;
    },
    writeText: async (path, text) => void files.set(path, text),
    createDirectory: () => Promise.resolve(),
    listDirectory: async (path) => [
      ...new Set(
        listDescendants(path).map((file) => file.slice(path.length + 1).replace(/\/.*/, '')),
      ),
    ],
    remove: async (path) => [path, ...listDescendants(path)].forEach((file) => files.delete(file)),
    async downloadFile(url, path, { onProgress }) {
      const body = bodiesByUrl[url];
      if (body === undefined) {
        return 404;
      }
      files.set(path, body);
      onProgress(body.length);
      return 200;
    },
  };
}
