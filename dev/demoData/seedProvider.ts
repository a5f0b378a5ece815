import type { AppServices } from '../../src/services/createAppServices';

export async function seedProvider(_services: AppServices, _baseUrl: string): Promise<void> {}
