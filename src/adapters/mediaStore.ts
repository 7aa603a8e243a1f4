// Owner: library
import type { FileStore } from '../services/fileStore';
import type { MediaStore } from '../services/mediaStore';

export function createMediaStore(baseUrl: string, _fileStore: FileStore): MediaStore {
  return { getUrl: async (fileKey) => `${baseUrl}/${fileKey}` };
}
