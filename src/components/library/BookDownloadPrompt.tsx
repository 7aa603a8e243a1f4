import type { ReactElement } from 'react';
import type { FreeBook } from '../../features/library/book';
import { useBookDownload } from '../../hooks/library/useBookDownload';
import { useFreeBook } from '../../hooks/library/useFreeBooks';
import { QueryView } from '../QueryView';
import { Column } from '../Stack';
import { BookHeading, BookHeadingSkeleton } from './BookHeading';
import { DownloadButton } from './DownloadButton';
import { DownloadNotice } from './DownloadNotice';
import { MissingBookState } from './MissingBookState';

function DownloadOffer({ book }: { book: FreeBook }): ReactElement {
  const download = useBookDownload(book);
  return (
    <Column gap="md">
      <BookHeading book={book} />
      <DownloadNotice download={download} />
      <DownloadButton download={download} sizeBytes={book.sizeBytes} />
    </Column>
  );
}

/** A screen's content for a book that is not on the device, or whose copy is damaged. */
export function BookDownloadPrompt({ bookId }: { bookId: string }): ReactElement {
  return (
    <QueryView query={useFreeBook(bookId)} skeleton={<BookHeadingSkeleton />}>
      {(book) => (book?.active ? <DownloadOffer book={book} /> : <MissingBookState />)}
    </QueryView>
  );
}
