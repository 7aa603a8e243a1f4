import type * as tr from '../tr/reader';

export const reader: typeof tr.reader = {
  previousPage: 'Previous page',
  nextPage: 'Next page',
  showControls: '{{title}}. Open the reading menu',
  pagesLeft_one: '{{count}} page left in chapter',
  pagesLeft_other: '{{count}} pages left in chapter',
  lastPage: 'Last page in chapter',
  position: 'Position in the book',
  returnTo: 'Back to {{percent}}%',
  note: 'Note',
  numberedNote: 'Note {{number}}',
  continueReading: 'Keep reading',
  notDownloaded: 'This book is not on this device. Once downloaded, it opens where you left off.',
  contents: {
    title: 'Contents',
    emptyTitle: 'No table of contents',
    emptyMessage: 'Use the slider or search to move through this book.',
    current: 'You are here',
  },
  bookmarks: {
    title: 'Bookmarks',
    add: 'Add bookmark',
    remove: 'Remove bookmark',
    onPage: 'This page is bookmarked',
    emptyTitle: 'No bookmarks yet',
    emptyMessage: 'Tap the bookmark at the top of any page you want to come back to.',
    emptyAction: 'Back to the book',
  },
  search: {
    title: 'Search this book',
    hintTitle: 'What are you looking for?',
    hintMessage: 'Type at least two letters. Capitals and accents are ignored.',
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count}} results',
    firstResults: 'First {{count}} results',
  },
  appearance: {
    title: 'Appearance',
    theme: 'Page colour',
    themes: { light: 'Light', sepia: 'Sepia', dark: 'Dark' },
    textSizes: { small: 'Small', medium: 'Medium', large: 'Large' },
  },
  offer: {
    otherDevice: 'On another device, you left off at {{position}}',
    guest: 'Before you signed in, you left off at {{position}}',
    accept: 'Go there',
    decline: 'Stay here',
  },
  end: {
    title: 'You have finished the book',
    close: 'Close the book',
    restart: 'Read from the start',
  },
};

export const readerErrors: typeof tr.readerErrors = {
  tooManyBookmarks: 'A book can have up to {{max}} bookmarks. Remove one first.',
};
