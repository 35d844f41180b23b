import type { ExpenseCategory } from '@marva/domain/expenses/records';
import type { IconName } from '../../components/ui/Icon';
import type { Tone } from '../../styles/theme';

export const CATEGORY_STYLES: Record<
    ExpenseCategory,
    { icon: IconName; tone: Tone }
> = {
    medical: { icon: 'medkit-outline', tone: 'blue' },
    caregiver: { icon: 'people-outline', tone: 'brand' },
    equipment: { icon: 'accessibility-outline', tone: 'violet' },
    transport: { icon: 'car-outline', tone: 'warning' },
    home: { icon: 'home-outline', tone: 'rose' },
    other: { icon: 'pricetag-outline', tone: 'neutral' },
};
