import type { AppServices } from '../../src/services/createAppServices';

export async function seedSnippets(_services: AppServices): Promise<void> {}
