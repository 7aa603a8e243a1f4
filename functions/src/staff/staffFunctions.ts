// Owner: lead
import type { FunctionDependencies } from '../dependencies';

export function createStaffFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
