import type { Demo } from './demo';

export async function seedCalendar(_demo: Demo): Promise<void> {}
