import provinceRows from '../../assets/provinces.json';
import { TURKEY, type City } from './city';
import { createCitySearch } from './citySearch';

const provinces = provinceRows.map(({ name, aliases, ...fields }) => ({
  city: { ...fields, ...TURKEY, name: { tr: name, en: name }, region: null },
  aliases,
}));

/** The 81 provinces in alphabetical order: the only cities that the app carries. */
export const PROVINCES: City[] = provinces.map(({ city }) => city);

export const searchProvinces = createCitySearch(provinces);
