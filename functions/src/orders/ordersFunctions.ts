// Owner: orders
import type { FunctionDependencies } from '../dependencies';

export function createOrdersFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
