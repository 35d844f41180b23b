import type { Demo } from './demo';

export async function seedNotes(_demo: Demo): Promise<void> {}
