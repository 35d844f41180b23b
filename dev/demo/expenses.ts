import type { Demo } from './demo';

export async function seedExpenses(_demo: Demo): Promise<void> {}
