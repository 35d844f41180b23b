import type { Demo } from './demo';

export async function seedMedications(_demo: Demo): Promise<void> {}
