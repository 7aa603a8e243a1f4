import { SECTION_NUMBERS } from './section';
import { getSectionRange } from './sectionRanges';

it('covers pages 0 to 604 without a gap or an overlap', () => {
  const ranges = SECTION_NUMBERS.map(getSectionRange);

  const nextPages = ranges.map(({ lastPage }) => lastPage + 1);

  expect([...ranges.map(({ firstPage }) => firstPage), 605]).toEqual([0, ...nextPages]);
});

it('gives the surahs and pages of a section', () => {
  expect(getSectionRange(14)).toEqual({
    start: 'Hicr 1',
    end: 'Nahl 128',
    firstPage: 261,
    lastPage: 280,
  });
});

it('rejects a section number out of range', () => {
  expect(() => getSectionRange(31)).toThrow('from 1 to 30, received 31');
});
