import { z } from 'zod';
import type { Language } from '../common/schemas';

// Hermes has no Intl.DisplayNames, so a city carries its names in both languages.
const localizedNameSchema = z.object({ tr: z.string(), en: z.string() });

/** `tr-34` for a province, `tr-34-uskudar` for a district, `gn-2886242` for a GeoNames id. */
export const cityIdSchema = z
  .string()
  .max(64)
  .regex(/^(tr-\d{2}(-[a-z0-9]+)*|gn-\d+)$/, 'expected an id such as tr-34 or gn-2886242');

export const citySchema = z.object({
  id: cityIdSchema,
  name: localizedNameSchema,
  /** A district's province, or the region of a city that has a namesake in its country. */
  region: z.string().nullable(),
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string(),
  countryName: localizedNameSchema,
  latitude: z.number(),
  longitude: z.number(),
  timezone: z.string(),
});

export type City = z.infer<typeof citySchema>;
export type Coordinates = Pick<City, 'latitude' | 'longitude'>;

export const TURKEY = {
  countryCode: 'TR',
  countryName: { tr: 'Türkiye', en: 'Türkiye' },
  timezone: 'Europe/Istanbul',
} satisfies Partial<City>;

/** A district's province, or a city's country after any region. */
export function describeCityLocation(city: City, language: Language): string {
  if (city.countryCode === TURKEY.countryCode && city.region) {
    return city.region;
  }
  return [city.region, city.countryName[language]].filter(Boolean).join(', ');
}
