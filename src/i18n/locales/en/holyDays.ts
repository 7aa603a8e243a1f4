import type * as tr from '../tr/holyDays';

export const holyDays: typeof tr.holyDays = {
  title: 'Holy days',
  detailTitle: 'Holy day',
  today: 'Today',
  tonight: 'This evening',
  inDays_one: 'Tomorrow',
  inDays_other: 'In {{count}} days',
  past: 'Past',
  gregorianDate: 'Gregorian',
  hijriDate: 'Hijri',
  eveningNote: 'The night begins at sunset on this date.',
  emptyTitle: 'No upcoming holy days',
  emptyMessage: 'Holy days appear here when the foundation updates its calendar.',
  notFoundTitle: 'Holy day not found',
  notFoundMessage: 'It may have been removed from the calendar.',
  showAll: 'See holy days',
  names: {
    mevlid: 'Night of Mevlid',
    regaib: 'Night of Regaib',
    mirac: 'Night of Mirac',
    berat: 'Night of Berat',
    ramadanStart: 'Start of Ramadan',
    kadir: 'Night of Kadir',
    ramadanFeast: 'Eid al-Fitr',
    sacrificeFeast: 'Eid al-Adha',
  },
  descriptions: {
    mevlid:
      'The 12th night of Rabi al-Awwal, which marks the birth of the Prophet Muhammad (peace be upon him).',
    regaib:
      'The night before the first Friday of Rajab, and the first holy night of the three holy months.',
    mirac:
      'The 27th night of Rajab, which marks the night journey and ascension of the Prophet Muhammad (peace be upon him).',
    berat: 'The 15th night of Shaban, traditionally spent in prayer and repentance.',
    ramadanStart:
      'The first day of the month of fasting. The first tarawih is prayed the evening before.',
    kadir:
      'The night on which the revelation of the Quran began. It is observed on the 27th night of Ramadan.',
    ramadanFeast: 'It follows the fast of Ramadan, begins on 1 Shawwal and lasts three days.',
    sacrificeFeast:
      'It falls in the season of the Hajj, begins on 10 Dhu al-Hijjah and lasts four days.',
  },
  hijriMonths: [
    'Muharram',
    'Safar',
    'Rabi al-Awwal',
    'Rabi al-Akhir',
    'Jumada al-Ula',
    'Jumada al-Akhirah',
    'Rajab',
    'Shaban',
    'Ramadan',
    'Shawwal',
    'Dhu al-Qadah',
    'Dhu al-Hijjah',
  ],
};
