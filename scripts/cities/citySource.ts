import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import type { CityRow } from '../../functions/src/prayerTimes/cityRow';

export interface RankedCity extends CityRow {
  /** Orders the index, and with it search results of equal rank. */
  population: number;
}

export function readDataFile<Column extends string>(fileName: string): Record<Column, string>[] {
  return parse(readFileSync(join(__dirname, 'data', fileName)), { columns: true });
}
