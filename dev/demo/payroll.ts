import type { Demo } from './demo';

export async function seedPayroll(_demo: Demo): Promise<void> {}
