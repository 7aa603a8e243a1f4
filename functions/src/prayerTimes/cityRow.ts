/** One city of `cities.json`. */
export interface CityRow {
  id: string;
  countryCode: string;
  turkishName: string;
  englishName: string;
  aliases: string[];
  region: string | null;
  latitude: number;
  longitude: number;
  timezone: string;
}

// A row is one string, which makes the file about a third of the size of JSON objects.
const FIELD_SEPARATOR = '|';
const ALIAS_SEPARATOR = ';';

export function encodeCityRow(row: CityRow): string {
  return [
    row.id,
    row.countryCode,
    row.turkishName,
    row.englishName === row.turkishName ? '' : row.englishName,
    row.aliases.join(ALIAS_SEPARATOR),
    row.region ?? '',
    row.latitude,
    row.longitude,
    row.timezone,
  ].join(FIELD_SEPARATOR);
}

export function decodeCityRow(text: string): CityRow {
  const [
    id = '',
    countryCode = '',
    turkishName = '',
    englishName,
    aliases,
    region,
    latitude,
    longitude,
    timezone = '',
  ] = text.split(FIELD_SEPARATOR);
  return {
    id,
    countryCode,
    turkishName,
    englishName: englishName || turkishName,
    aliases: aliases ? aliases.split(ALIAS_SEPARATOR) : [],
    region: region || null,
    latitude: Number(latitude),
    longitude: Number(longitude),
    timezone,
  };
}
