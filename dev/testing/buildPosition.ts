import type { Position } from '../../src/features/reader/position';
import type { ReadingProgress } from '../../src/features/reader/readingProgress';

export function buildPosition(overrides: Partial<Position> = {}): Position {
  return { bookVersion: 1, chapter: 0, offset: 0, fraction: 0, excerpt: '', ...overrides };
}

export function buildProgress(overrides: Partial<ReadingProgress> = {}): ReadingProgress {
  return { ...buildPosition(), bookId: 'book', updatedAt: 1000, ...overrides };
}
