import type { EpubSource } from '../../dev/books/createEpub';
import { test as baseTest } from './fixtures';
import { publishReaderBook } from './readerBooks';
import { downloadAndRead, type ReaderDriver } from './readerDriver';

export { expect } from '@playwright/test';

/** Publishes a book, and opens it on a guest's device. */
type ReadBook = (source?: Partial<EpubSource>) => Promise<ReaderDriver>;

export const test = baseTest.extend<{ readBook: ReadBook }>({
  readBook: ({ openDevice }, use) =>
    use(async (source) => {
      await publishReaderBook(source);
      return downloadAndRead(await openDevice({ path: null }));
    }),
});
