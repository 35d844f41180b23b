import { VITAL_TYPES, type VitalType } from '@marva/domain/vitals/records';
import type { IconName } from '../../components/ui/Icon';

export const VITAL_ICONS: Record<VitalType, IconName> = {
    bp: 'heart-outline',
    pulse: 'pulse',
    temp: 'thermometer-outline',
    glucose: 'water-outline',
    spo2: 'lungs',
    weight: 'scale-outline',
};

/** Reads a route parameter; anything unknown means blood pressure. */
export function parseVitalType(text: string | undefined): VitalType {
    return VITAL_TYPES.find((type) => type === text) ?? 'bp';
}
