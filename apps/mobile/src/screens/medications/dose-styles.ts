import type { DoseState } from '@marva/domain/medications/records';
import type { IconName } from '../../components/ui/Icon';
import type { Tone } from '../../styles/theme';

export const DOSE_STATE_STYLES: Record<
    DoseState,
    { icon: IconName; tone: Tone }
> = {
    given: { icon: 'checkmark', tone: 'success' },
    skipped: { icon: 'remove', tone: 'neutral' },
    missed: { icon: 'close', tone: 'danger' },
    pending: { icon: 'time-outline', tone: 'warning' },
};
