import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import { cityIdSchema, citySchema } from './city';
import { prayerDaySchema } from './prayerDay';

export const getPrayerMonthContract = defineCallable({
  name: 'getPrayerMonth',
  role: 'guest',
  isReadOnly: true,
  input: z.object({
    cityId: cityIdSchema,
    month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'expected YYYY-MM, 2000-01 to 2099-12'),
  }),
  output: z.array(prayerDaySchema),
});

export const searchCitiesContract = defineCallable({
  name: 'searchCities',
  role: 'guest',
  isReadOnly: true,
  input: z.object({ query: z.string().trim().min(1).max(100) }),
  output: z.array(citySchema),
});

export const findNearestCityContract = defineCallable({
  name: 'findNearestCity',
  role: 'guest',
  isReadOnly: true,
  input: z.object({
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
  }),
  output: citySchema,
});

export const getCityContract = defineCallable({
  name: 'getCity',
  role: 'guest',
  isReadOnly: true,
  input: z.object({ cityId: cityIdSchema }),
  output: citySchema,
});
