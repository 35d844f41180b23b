import type { Demo } from './demo';

export async function seedChat(_demo: Demo): Promise<void> {}
