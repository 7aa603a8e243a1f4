// Owner: notifications
import type { Services } from '../services/services';

export function registerBackgroundHandlers(_services: Services, _hydration: Promise<void>): void {}
