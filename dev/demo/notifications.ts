import type { Demo } from './demo';

export async function seedNotifications(_demo: Demo): Promise<void> {}
