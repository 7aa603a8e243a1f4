import { cityIdSchema, describeCityLocation } from '../../../src/features/prayerTimes/city';
import { PROVINCES } from '../../../src/features/prayerTimes/provinces';
import encodedRows from './cities.json';
import { CITY_IDS, findNearestCity, getCity, searchCities } from './cityIndex';

const describeCity = (city) => `${city.name.tr}, ${describeCityLocation(city, 'tr')}`;

describe('searchCities', () => {
  it.each([
    ['İstanbul', 'İstanbul, Türkiye'],
    ['Istanbul', 'İstanbul, Türkiye'],
    ['ıstanbul', 'İstanbul, Türkiye'],
    ['igdir', 'Iğdır, Türkiye'],
    ['  şanlı  URFA ', 'Şanlıurfa, Türkiye'],
    ['Antep', 'Gaziantep, Türkiye'],
    ['uskudar', 'Üsküdar, İstanbul'],
    ['gölbaşı, ankara', 'Gölbaşı, Ankara'],
    ['koln', 'Köln, Almanya'],
    ['Koeln', 'Köln, Almanya'],
    ['Cologne', 'Köln, Almanya'],
    ['Münih', 'Münih, Almanya'],
    ['muenchen', 'Münih, Almanya'],
    ['giessen', 'Gießen, Almanya'],
    ['lodz', 'Łódź, Polonya'],
    ['kobenhavn', 'Kopenhag, Danimarka'],
    ['Mekke', 'Mekke, Suudi Arabistan'],
    ['Girne', 'Girne, Kıbrıs'],
  ])('puts the city of "%s" first', (query, expectedCity) => {
    expect(describeCity(searchCities(query)[0])).toBe(expectedCity);
  });

  it('ranks an exact name before a province that begins with it', () => {
    expect(searchCities('Şam').slice(0, 2).map(describeCity)).toEqual([
      'Şam, Suriye',
      'Samsun, Türkiye',
    ]);
  });

  it('ranks a province before a larger city', () => {
    expect(describeCity(searchCities('ka')[0])).toBe('Kahramanmaraş, Türkiye');
  });

  it('tells namesakes in one country apart by region', () => {
    expect(searchCities('Senden').slice(0, 2).map(describeCity)).toEqual([
      'Senden, Bayern, Almanya',
      'Senden, Nordrhein-Westfalen, Almanya',
    ]);
  });

  it('returns at most 20 cities', () => {
    expect(searchCities('a')).toHaveLength(20);
  });

  it.each(['qqqq', '...', '(.*)'])('finds nothing for "%s"', (query) => {
    expect(searchCities(query)).toEqual([]);
  });
});

describe('findNearestCity', () => {
  it('finds the city around a position', () => {
    expect(findNearestCity({ latitude: 50.94, longitude: 6.96 }).name.tr).toBe('Köln');
  });

  it('prefers a province to the districts that share its coordinates', () => {
    expect(findNearestCity({ latitude: 39.92, longitude: 32.85 }).id).toBe('tr-06');
  });

  it('refuses a position far from every city', () => {
    expect(() => findNearestCity({ latitude: -80, longitude: 0 })).toThrow('within 300 km');
  });
});

describe('the index', () => {
  it('has unique ids', () => {
    expect(CITY_IDS).toHaveLength(encodedRows.length);
  });

  it('has only ids that the callables accept', () => {
    expect(CITY_IDS.filter((id) => !cityIdSchema.safeParse(id).success)).toEqual([]);
  });

  it('has the 81 provinces that the app carries', () => {
    expect(PROVINCES).toEqual(CITY_IDS.slice(0, 81).map(getCity));
  });
});
