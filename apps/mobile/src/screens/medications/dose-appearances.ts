import type { MedicationChange } from '@marva/domain/medications/change-notification';
import type { DoseState, Medication } from '@marva/domain/medications/records';
import { getMedicationStatus } from '@marva/domain/medications/schedule';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { Appearance } from '../../components/ui/Icon';
import type { Tone } from '../../styles/theme';

export const DOSE_STATE_APPEARANCES: Record<DoseState, Appearance> = {
    given: { icon: 'checkmark', tone: 'success' },
    skipped: { icon: 'remove', tone: 'neutral' },
    missed: { icon: 'close', tone: 'danger' },
    pending: { icon: 'time-outline', tone: 'warning' },
};

export const CHANGE_APPEARANCES: Record<MedicationChange, Appearance> = {
    added: { icon: 'add-circle-outline', tone: 'info' },
    changed: { icon: 'create-outline', tone: 'warning' },
    paused: { icon: 'pause-circle-outline', tone: 'warning' },
    resumed: { icon: 'play-circle-outline', tone: 'info' },
    stopped: { icon: 'stop-circle-outline', tone: 'warning' },
    deleted: { icon: 'trash-outline', tone: 'warning' },
};

export function getMedicationTone(
    medication: Medication,
    today: LocalDate,
): Tone {
    if (getMedicationStatus(medication, today) !== 'active') return 'neutral';
    return medication.frequency === 'asNeeded' ? 'info' : 'warning';
}
