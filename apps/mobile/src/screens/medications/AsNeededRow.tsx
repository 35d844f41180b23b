import { findPreviousDoseText } from '@marva/domain/medications/dose-warnings';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useMemberNames, usePermission } from '../../features/circles/queries';
import {
    useGivenSummary,
    type Medication,
} from '../../features/medications/queries';
import { useRecords } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useIsNarrowLayout } from '../../styles/use-layout';

/** An as-needed medication with its last dose and the count of the last 24 hours. */
export function AsNeededRow({
    medication,
    isInSheet,
}: {
    medication: Medication;
    isInSheet?: boolean;
}): ReactNode {
    const { t, joinParts, formatInlineTimestamp } = useFormatter();
    const getMemberName = useMemberNames();
    const canMark = usePermission('care.mark');
    const { id, name, doseText } = medication;
    const { last, recentCount } = useGivenSummary(id);
    const previousDoseText = findPreviousDoseText(
        medication,
        useRecords('doseEvent'),
    );
    return (
        <ListRow
            testID={isInSheet ? undefined : 'as-needed-row'}
            icon={useIsNarrowLayout() ? undefined : 'pill'}
            tone='info'
            title={name}
            subtitle={joinParts(doseText)}
            onPress={
                isInSheet ? undefined : () => openScreen('Medication', { id })
            }
            trailing={
                canMark && !isInSheet ? (
                    <Pill
                        tone='brand'
                        icon='add'
                        label={t('medications.giveNow')}
                        accessibilityLabel={joinParts(
                            t('medications.giveNow'),
                            name,
                        )}
                        onPress={() => openScreen('GiveAsNeeded', { id })}
                    />
                ) : undefined
            }
        >
            {previousDoseText ? (
                <AppText variant='caption' color='danger'>
                    {t('medications.dose.changedFrom', {
                        previousDoseText,
                        doseText,
                    })}
                </AppText>
            ) : null}
            {last && (
                <AppText variant='caption'>
                    {t('medications.lastGiven', {
                        time: formatInlineTimestamp(last.mark.actedAt),
                        name: getMemberName(last.mark.actedBy),
                    })}
                </AppText>
            )}
            <AppText
                variant='caption'
                color={recentCount > 0 ? 'warning' : 'caption'}
            >
                {t('medications.recentCount', { recentCount })}
            </AppText>
        </ListRow>
    );
}
