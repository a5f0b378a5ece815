import type { AppServices } from '../../src/services/createAppServices';

export async function seedMetrics(_services: AppServices): Promise<void> {}
