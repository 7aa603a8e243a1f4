// Owner: prayer
import type { FunctionDependencies } from '../dependencies';

export function createPrayerTimesFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
