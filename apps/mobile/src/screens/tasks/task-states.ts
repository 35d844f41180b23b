import type { TaskState } from '@marva/domain/tasks/records';
import type { Appearance, IconName } from '../../components/ui/Icon';

export const TASK_ICON: IconName = 'checkbox-outline';

export const STATE_APPEARANCES: Record<TaskState, Appearance> = {
    open: { icon: 'ellipse-outline', tone: 'warning' },
    done: { icon: 'checkmark', tone: 'success' },
    skipped: { icon: 'remove', tone: 'neutral' },
};
