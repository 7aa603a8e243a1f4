import { act, screen } from '@testing-library/react-native';
import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { renderWithServices } from '../../../dev/testing/renderWithServices';
import type { Download } from '../../features/library/download';
import { getTranslator } from '../../i18n/locales/translate';
import { writeBook } from '../../services/bookStorage';
import { openBook } from '../../services/openBook';
import { BookReader } from './BookReader';

const t = getTranslator('tr');
const PAGE_COUNT = 10;
const text = 'a'.repeat(PAGE_COUNT);
const download = { bookId: 'book', version: 1, localPath: 'book', book: {} } as Download;

async function renderReader() {
  const fileStore = createMemoryFileStore();
  await writeBook(fileStore, download, {
    formatVersion: 1,
    title: '',
    author: '',
    language: 'tr',
    direction: 'ltr',
    contents: [],
    chapters: [{ html: text, text, notes: {} }],
  });
  const book = await openBook(fileStore, download, undefined);
  const ReaderWebView = jest.fn(() => null);
  renderWithServices(<BookReader book={book} userId={null} onError={jest.fn()} />, {
    fileStore,
    ReaderWebView,
  });
  await screen.findByLabelText(t('common.back'));
  return ReaderWebView;
}

/** Each page holds one character. */
function turnToPage(ReaderWebView, pageIndex: number) {
  const page = {
    anchor: { chapterIndex: 0, characterOffset: pageIndex },
    excerpt: '',
    startOffset: pageIndex,
    endOffset: pageIndex + 1,
    pageCount: PAGE_COUNT,
    remainingPageCount: PAGE_COUNT - 1 - pageIndex,
  };
  const [{ onMessage }] = ReaderWebView.mock.lastCall;
  act(() => onMessage(JSON.stringify({ type: 'pageShown', cause: 'turn', page })));
}

it('counts the pages left after each turn', async () => {
  const ReaderWebView = await renderReader();

  [1, 2].forEach((pageIndex) => turnToPage(ReaderWebView, pageIndex));

  expect(screen.getByText(t('reader.pagesLeft', { count: 7 }))).toBeOnTheScreen();
});

it('does not render the rest of the reader at a page turn', async () => {
  const ReaderWebView = await renderReader();
  turnToPage(ReaderWebView, 1);
  const renderCount = ReaderWebView.mock.calls.length;

  [2, 3].forEach((pageIndex) => turnToPage(ReaderWebView, pageIndex));

  expect(ReaderWebView).toHaveBeenCalledTimes(renderCount);
});
