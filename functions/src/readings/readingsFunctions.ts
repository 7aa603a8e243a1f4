// Owner: readings
import type { FunctionDependencies } from '../dependencies';

export function createReadingsFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
