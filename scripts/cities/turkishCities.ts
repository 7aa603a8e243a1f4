import { foldForSearch } from '../../src/features/common/text';
import { TURKEY } from '../../src/features/prayerTimes/city';
import { readDataFile, type RankedCity } from './citySource';

type TurkishRecord = Record<
  'province_code' | 'province' | 'district' | 'latitude' | 'longitude',
  string
>;

const DISTRICT_POPULATION = 100_000;

const PROVINCE_ALIASES: Record<string, string[]> = {
  Afyonkarahisar: ['Afyon'],
  Gaziantep: ['Antep'],
  Kahramanmaraş: ['Maraş'],
  Mersin: ['İçel'],
  Şanlıurfa: ['Urfa'],
};

function createProvince(record: TurkishRecord): RankedCity {
  return {
    id: `tr-${record.province_code}`,
    countryCode: TURKEY.countryCode,
    turkishName: record.province,
    englishName: record.province,
    aliases: PROVINCE_ALIASES[record.province] ?? [],
    region: null,
    latitude: Number(record.latitude),
    longitude: Number(record.longitude),
    timezone: TURKEY.timezone,
    // Provinces rank before every other city.
    population: Number.MAX_SAFE_INTEGER,
  };
}

function createDistrict(record: TurkishRecord, province: RankedCity): RankedCity {
  return {
    ...province,
    id: `${province.id}-${foldForSearch(record.district).replaceAll(' ', '-')}`,
    turkishName: record.district,
    englishName: record.district,
    aliases: [],
    region: record.province,
    latitude: Number(record.latitude || province.latitude),
    longitude: Number(record.longitude || province.longitude),
    population: DISTRICT_POPULATION,
  };
}

export function readTurkishCities(): { provinces: RankedCity[]; districts: RankedCity[] } {
  const records = readDataFile<keyof TurkishRecord>('calibrated-turkey.csv');
  const provinces = records
    .filter((record) => !record.district)
    .map(createProvince)
    .sort((first, second) => first.turkishName.localeCompare(second.turkishName, 'tr'));
  const districts = provinces.flatMap((province) =>
    records
      .filter((record) => record.district && record.province === province.turkishName)
      .map((record) => createDistrict(record, province)),
  );
  return { provinces, districts };
}
