import { pageEventSchema, parseMessage } from './pageMessages';

describe('parseMessage', () => {
  it('returns a valid message', () => {
    const event = { type: 'chapterRequested', chapterIndex: 2 };

    expect(parseMessage(pageEventSchema, JSON.stringify(event))).toEqual(event);
  });

  it.each([
    ['text that is not JSON', 'ready'],
    ['an unknown type', '{"type":"openUrl"}'],
    ['a negative index', '{"type":"chapterRequested","chapterIndex":-1}'],
    ['a path in place of an index', '{"type":"chapterRequested","chapterIndex":"../1"}'],
  ])('ignores %s', (_description, json) => {
    expect(parseMessage(pageEventSchema, json)).toBeUndefined();
  });
});
