import type { Coordinates } from '../features/prayerTimes/city';

export interface LocationProvider {
  /**
   * Asks for permission if necessary. Rejects with the `AppError` code `locationDenied`,
   * `locationOff` or `locationUnavailable`.
   */
  getCoarsePosition(): Promise<Coordinates>;
}

export const POSITION_TIMEOUT_MS = 15_000;
