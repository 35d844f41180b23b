import { markDose } from '@marva/domain/medications/dose-mutations';
import { editMedication } from '@marva/domain/medications/mutations';
import { MUTATIONS } from '@marva/domain/mutation-registry';

const SCHEDULE_CONFLICT =
    'a schedule edit while another device has an unsent mark';

/** Tracks what has not yet changed a record on the server, so that a run can steer towards it. */
export class Coverage {
    missingNames = new Set([
        ...MUTATIONS.map(({ name }) => name),
        SCHEDULE_CONFLICT,
    ]);

    recordCommit({ name, input }, devices) {
        this.missingNames.delete(name);
        if (name !== editMedication.name || !input.times) return;
        const hasUnsentMark = devices
            .flatMap((device) =>
                device.isOffline ? device.listUnsentMutations() : [],
            )
            .some(
                (entry) =>
                    entry.name === markDose.name &&
                    entry.input.medicationId === input.id,
            );
        if (hasUnsentMark) this.missingNames.delete(SCHEDULE_CONFLICT);
    }

    /** Includes the other mutations of a missing one's record type, which create what it acts on. */
    isNeeded(mutation) {
        const [recordType] = mutation.name.split('.');
        return [...this.missingNames].some((name) =>
            name === SCHEDULE_CONFLICT
                ? [markDose, editMedication].includes(mutation)
                : name.startsWith(`${recordType}.`),
        );
    }
}
