// Owner: library
import type { FileStore } from '../services/fileStore';

export function createFileStore(): FileStore {
  return {};
}
