import { act, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { createMemoryStorage } from '../../../dev/fakes/memoryStorage';
import { renderHookWithServices } from '../../../dev/testing/renderWithServices';
import type { Download } from '../../features/library/download';
import type { PageCause, PageCommand, PageEvent } from '../../features/reader/pageMessages';
import { writeBook } from '../../services/bookStorage';
import { DeviceStorage } from '../../services/deviceStorage';
import { openBook } from '../../services/openBook';
import { readProgress } from '../../services/progressStorage';
import { useReaderNavigation } from './useReaderNavigation';

const download = { bookId: 'book', version: 1, localPath: 'book' } as Download;
const anchor = { chapterIndex: 1, characterOffset: 2 };

async function renderNavigation() {
  const fileStore = createMemoryFileStore();
  const storage = new DeviceStorage(createMemoryStorage());
  await writeBook(fileStore, download, {
    formatVersion: 1,
    title: '',
    author: '',
    language: 'tr',
    direction: 'ltr',
    contents: [],
    chapters: ['bir', 'dört'].map((text) => ({ html: text, text, notes: {} })),
  });
  const book = await openBook(fileStore, download, undefined);
  const onError = jest.fn();
  const listeners = { onPageTurn() {}, onCentrePress() {}, onNotePress() {}, onError };
  const { result } = renderHookWithServices(() => useReaderNavigation(book, null, listeners), {
    fileStore,
    storage,
  });

  /** Returns the commands that the page receives from now on. */
  function loadPage() {
    const commands: PageCommand[] = [];
    result.current.webViewProps.onLoad((message) => commands.push(JSON.parse(message)));
    return commands;
  }
  function postEvent(event: PageEvent) {
    act(() => result.current.webViewProps.onMessage(JSON.stringify(event)));
  }
  function showPage(cause: PageCause) {
    const page = {
      anchor,
      excerpt: '',
      startOffset: 2,
      endOffset: 4,
      pageCount: 2,
      remainingPageCount: 0,
    };
    postEvent({ type: 'pageShown', cause, page });
  }
  return { fileStore, storage, onError, loadPage, postEvent, showPage };
}

it.each([
  ['turn', 1],
  ['jump', 1],
  ['restore', 0],
  ['layout', 0],
] as const)('for a page shown by %s saves %d positions', async (cause, expectedCount) => {
  const { storage, showPage } = await renderNavigation();

  showPage(cause);

  expect(readProgress(storage, null)).toHaveLength(expectedCount);
});

it('reopens at the current page when the WebView loads again', async () => {
  const { loadPage, showPage } = await renderNavigation();
  loadPage();
  showPage('turn');

  const commands = loadPage();

  expect(commands.at(-1)).toMatchObject({ type: 'open', location: anchor });
});

it('sends a new text size when the system font scale changes', async () => {
  const commands = (await renderNavigation()).loadPage();

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } }));

  expect(commands.at(-1)).toMatchObject({ type: 'setAppearance', appearance: { fontSize: 28.5 } });
});

it('reports a chapter whose file is missing as a damaged download', async () => {
  const { fileStore, onError, loadPage, postEvent } = await renderNavigation();
  loadPage();
  fileStore.files.clear();

  postEvent({ type: 'chapterRequested', chapterIndex: 1 });

  await waitFor(() =>
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'downloadDamaged' })),
  );
});

it('ignores a link to a chapter that does not exist', async () => {
  const { loadPage, postEvent } = await renderNavigation();
  const commands = loadPage();

  postEvent({ type: 'linkPressed', location: { chapterIndex: 9, characterOffset: 0 } });

  expect(commands.map((command) => command.type)).not.toContain('goTo');
});
