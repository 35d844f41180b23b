import { EVENT_TYPES, type EventType } from '@marva/domain/calendar/records';
import type { TFunction } from 'i18next';
import type { Choice } from '../../components/ui/ChoiceGroup';
import type { Appearance } from '../../components/ui/Icon';

export const EVENT_APPEARANCES: Record<EventType, Appearance> = {
    appointment: { icon: 'medkit-outline', tone: 'blue' },
    treatment: { icon: 'fitness-outline', tone: 'violet' },
    visit: { icon: 'home-outline', tone: 'brand' },
    family: { icon: 'restaurant-outline', tone: 'rose' },
    other: { icon: 'cube-outline', tone: 'neutral' },
};

export function listTypeChoices(t: TFunction): Choice<EventType>[] {
    return EVENT_TYPES.map((value) => ({
        value,
        label: t(`calendar.types.${value}`),
        icon: EVENT_APPEARANCES[value].icon,
    }));
}
