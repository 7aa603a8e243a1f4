// Owner: notifications
import type { FunctionDependencies } from '../dependencies';

export function createNotificationsFunctions(_dependencies: FunctionDependencies): object {
  return {};
}
