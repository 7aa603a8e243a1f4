import type { BookLocation } from './bookFile';

/** After this many page turns, the user is reading on from where they jumped to. */
const MAX_TURN_COUNT = 10;

export interface JumpHistory {
  /** The locations that were left by a jump, the latest last. */
  origins: BookLocation[];
  turnCount: number;
  isSliding: boolean;
}

export type JumpHistoryAction =
  { type: 'jump' | 'slide'; origin: BookLocation } | { type: 'turn' | 'return' };

export const EMPTY_JUMP_HISTORY: JumpHistory = { origins: [], turnCount: 0, isSliding: false };

export function updateJumpHistory(history: JumpHistory, action: JumpHistoryAction): JumpHistory {
  const { origins, turnCount } = history;
  switch (action.type) {
    case 'jump':
      return { ...EMPTY_JUMP_HISTORY, origins: [...origins, action.origin] };
    case 'slide':
      // Finding a page takes several moves of the slider; the way back leads to before the first.
      return history.isSliding
        ? history
        : { origins: [...origins, action.origin], turnCount: 0, isSliding: true };
    case 'turn':
      return turnCount + 1 < MAX_TURN_COUNT
        ? { origins, turnCount: turnCount + 1, isSliding: false }
        : EMPTY_JUMP_HISTORY;
    case 'return':
      return { ...EMPTY_JUMP_HISTORY, origins: origins.slice(0, -1) };
  }
}
