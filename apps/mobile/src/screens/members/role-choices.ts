import type { Role } from '@marva/domain/permissions';
import type { TFunction } from 'i18next';
import type { Choice } from '../../components/ui/ChoiceGroup';
import type { IconName } from '../../components/ui/Icon';

const ROLE_ICONS: Record<Role, IconName> = {
    admin: 'shield-checkmark-outline',
    family: 'heart-outline',
    caregiver: 'hand-left-outline',
    professional: 'medkit-outline',
};

export function buildRoleChoices<Value extends Role>(
    t: TFunction,
    roles: readonly Value[],
): Choice<Value>[] {
    return roles.map((value) => ({
        value,
        label: t(`circles.roles.${value as Role}`),
        icon: ROLE_ICONS[value as Role],
    }));
}
