import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
    // A device without a haptic engine rejects the call.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
