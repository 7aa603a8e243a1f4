import { EMPTY_JUMP_HISTORY, updateJumpHistory, type JumpHistoryAction } from './jumpHistory';

const first = { chapterIndex: 1, characterOffset: 0 };
const second = { chapterIndex: 2, characterOffset: 0 };

function getOrigins(...actions: JumpHistoryAction[]) {
  return actions.reduce(updateJumpHistory, EMPTY_JUMP_HISTORY).origins;
}

describe('updateJumpHistory', () => {
  it('undoes jumps one at a time', () => {
    const origins = getOrigins(
      { type: 'jump', origin: first },
      { type: 'jump', origin: second },
      { type: 'return' },
    );

    expect(origins).toEqual([first]);
  });

  it('counts consecutive moves of the slider as one jump', () => {
    const origins = getOrigins({ type: 'slide', origin: first }, { type: 'slide', origin: second });

    expect(origins).toEqual([first]);
  });

  it.each([
    [9, [first]],
    [10, []],
  ])('after %d page turns holds %j', (turnCount, expectedOrigins) => {
    const turns = Array<JumpHistoryAction>(turnCount).fill({ type: 'turn' });

    expect(getOrigins({ type: 'jump', origin: first }, ...turns)).toEqual(expectedOrigins);
  });
});
