import type { ExpenseCategory } from '@marva/domain/expenses/records';
import type { Appearance } from '../../components/ui/Icon';

export const CATEGORY_APPEARANCES: Record<ExpenseCategory, Appearance> = {
    medical: { icon: 'medkit-outline', tone: 'blue' },
    caregiver: { icon: 'people-outline', tone: 'brand' },
    equipment: { icon: 'accessibility-outline', tone: 'violet' },
    transport: { icon: 'car-outline', tone: 'warning' },
    home: { icon: 'home-outline', tone: 'rose' },
    other: { icon: 'pricetag-outline', tone: 'neutral' },
};
