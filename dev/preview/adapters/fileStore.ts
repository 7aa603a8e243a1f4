// Owner: library
import type { FileStore } from '../../../src/services/fileStore';

export function createBrowserFileStore(): FileStore {
  return {};
}
