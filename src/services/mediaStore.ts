// Owner: library
export interface MediaStore {
  getUrl(fileKey: string): Promise<string>;
}
