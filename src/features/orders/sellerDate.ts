import { getUtcDate, HOUR_MS } from '../common/dates';

// Turkey has had no daylight saving time since 2016.
const SELLER_UTC_OFFSET_MS = 3 * HOUR_MS;

/** The `YYYY-MM-DD` date of an instant in Turkey, where the seller's periods are counted. */
export function getSellerDate(instant: number): string {
  return getUtcDate(instant + SELLER_UTC_OFFSET_MS);
}
