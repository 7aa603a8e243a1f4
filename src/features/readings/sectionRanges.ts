export interface SectionRange {
  /** The surah and verse number of the section's first verse. */
  start: string;
  end: string;
  firstPage: number;
  lastPage: number;
}

/** The Turkish mushaf: 20 pages to a section, with Fâtiha on page 0. */
const SECTION_RANGES: SectionRange[] = [
  { start: 'Fâtiha 1', end: 'Bakara 141', firstPage: 0, lastPage: 20 },
  { start: 'Bakara 142', end: 'Bakara 252', firstPage: 21, lastPage: 40 },
  { start: 'Bakara 253', end: 'Âl-i İmrân 91', firstPage: 41, lastPage: 60 },
  { start: 'Âl-i İmrân 92', end: 'Nisâ 23', firstPage: 61, lastPage: 80 },
  { start: 'Nisâ 24', end: 'Nisâ 147', firstPage: 81, lastPage: 100 },
  { start: 'Nisâ 148', end: 'Mâide 82', firstPage: 101, lastPage: 120 },
  { start: 'Mâide 83', end: "En'âm 110", firstPage: 121, lastPage: 140 },
  { start: "En'âm 111", end: "A'râf 87", firstPage: 141, lastPage: 160 },
  { start: "A'râf 88", end: 'Enfâl 40', firstPage: 161, lastPage: 180 },
  { start: 'Enfâl 41', end: 'Tevbe 93', firstPage: 181, lastPage: 200 },
  { start: 'Tevbe 94', end: 'Hûd 5', firstPage: 201, lastPage: 220 },
  { start: 'Hûd 6', end: 'Yûsuf 52', firstPage: 221, lastPage: 240 },
  { start: 'Yûsuf 53', end: 'İbrâhîm 52', firstPage: 241, lastPage: 260 },
  { start: 'Hicr 1', end: 'Nahl 128', firstPage: 261, lastPage: 280 },
  { start: 'İsrâ 1', end: 'Kehf 74', firstPage: 281, lastPage: 300 },
  { start: 'Kehf 75', end: 'Tâhâ 135', firstPage: 301, lastPage: 320 },
  { start: 'Enbiyâ 1', end: 'Hac 78', firstPage: 321, lastPage: 340 },
  { start: "Mü'minûn 1", end: 'Furkân 20', firstPage: 341, lastPage: 360 },
  { start: 'Furkân 21', end: 'Neml 55', firstPage: 361, lastPage: 380 },
  { start: 'Neml 56', end: 'Ankebût 45', firstPage: 381, lastPage: 400 },
  { start: 'Ankebût 46', end: 'Ahzâb 30', firstPage: 401, lastPage: 420 },
  { start: 'Ahzâb 31', end: 'Yâsîn 27', firstPage: 421, lastPage: 440 },
  { start: 'Yâsîn 28', end: 'Zümer 31', firstPage: 441, lastPage: 460 },
  { start: 'Zümer 32', end: 'Fussilet 46', firstPage: 461, lastPage: 480 },
  { start: 'Fussilet 47', end: 'Câsiye 32', firstPage: 481, lastPage: 500 },
  { start: 'Câsiye 33', end: 'Zâriyât 30', firstPage: 501, lastPage: 520 },
  { start: 'Zâriyât 31', end: 'Hadîd 29', firstPage: 521, lastPage: 540 },
  { start: 'Mücâdele 1', end: 'Tahrîm 12', firstPage: 541, lastPage: 560 },
  { start: 'Mülk 1', end: 'Mürselât 50', firstPage: 561, lastPage: 580 },
  { start: 'Nebe 1', end: 'Nâs 6', firstPage: 581, lastPage: 604 },
];

export function getSectionRange(sectionNumber: number): SectionRange {
  const range = SECTION_RANGES[sectionNumber - 1];
  if (!range) {
    throw new RangeError(
      `sectionNumber must be an integer from 1 to 30, received ${sectionNumber}`,
    );
  }
  return range;
}
