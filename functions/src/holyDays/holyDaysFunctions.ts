// Owner: prayer
import type { FunctionDependencies } from '../dependencies';

export function createHolyDaysFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
