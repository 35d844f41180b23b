import type { TaskState } from '@marva/domain/tasks/records';
import type { IconName } from '../../components/ui/Icon';
import type { Tone } from '../../styles/theme';

export const TASK_ICON: IconName = 'checkbox-outline';

export const STATE_APPEARANCES: Record<
    TaskState,
    { icon: IconName; tone: Tone }
> = {
    open: { icon: 'ellipse-outline', tone: 'warning' },
    done: { icon: 'checkmark', tone: 'success' },
    skipped: { icon: 'remove', tone: 'neutral' },
};
