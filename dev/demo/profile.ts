import type { Demo } from './demo';

export async function seedProfile(_demo: Demo): Promise<void> {}
