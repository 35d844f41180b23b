import {
    listRecentRemovals,
    REMOVAL_KINDS,
} from '@marva/domain/medications/recent-removals';
import { getMedicationStatus } from '@marva/domain/medications/schedule';
import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { useMedications } from '../../features/medications/queries';
import { useRecords } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useNow } from '../../stores/clock-store';
import { CHANGE_APPEARANCES } from './dose-appearances';

/** Names the stopped, deleted and paused medications whose doses Today no longer lists. */
export function MedicationBanners(): ReactNode {
    const { t, today, timezone, joinParts } = useFormatter();
    const medications = useMedications();
    const removals = listRecentRemovals(
        medications,
        useRecords('deletedMedication'),
        useNow(),
        timezone,
    );
    const pausedNames = medications
        .filter(
            (medication) => getMedicationStatus(medication, today) === 'paused',
        )
        .map(({ name }) => name);
    return (
        <>
            {REMOVAL_KINDS.map((kind) => {
                const labels = removals
                    .filter((removal) => removal.kind === kind)
                    .map(({ medication: { name, doseText, times } }) =>
                        joinParts(name, doseText, ...times),
                    );
                return (
                    labels.length > 0 && (
                        <Banner
                            key={kind}
                            tone='warning'
                            icon={CHANGE_APPEARANCES[kind].icon}
                            text={[
                                t(`medications.removals.${kind}`),
                                ...labels,
                            ].join('\n')}
                        />
                    )
                );
            })}
            {pausedNames.length > 0 && (
                <Banner
                    tone='warning'
                    icon={CHANGE_APPEARANCES.paused.icon}
                    text={t('medications.pausedNames', {
                        names: joinParts(...pausedNames),
                    })}
                />
            )}
        </>
    );
}
