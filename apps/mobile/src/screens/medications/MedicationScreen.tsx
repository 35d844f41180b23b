import {
    getMedicationStatus,
    getRevision,
    isAvailableAsNeeded,
    listScheduleTimes,
} from '@marva/domain/medications/schedule';
import { hasDeferredSchedule } from '@marva/domain/medications/schedule-change';
import { addDays } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card, CARD_PADDING, ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { Row } from '../../components/ui/Stack';
import { useSession } from '../../features/auth/queries';
import {
    useCircle,
    useMemberNames,
    usePermission,
} from '../../features/circles/queries';
import {
    formatCourse,
    formatFrequency,
    formatInactiveStatus,
} from '../../features/medications/format';
import { useDoses, type Medication } from '../../features/medications/queries';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { goBack, openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { useLeaveOnDeletion } from '../../navigation/use-leave-on-deletion';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { AdherenceCard } from './AdherenceCard';
import { getMedicationTone } from './dose-appearances';
import { DoseHistoryRow } from './DoseHistoryRow';
import { StatusButton } from './StatusButton';

const HISTORY_DAYS = 14;
const MAX_NARROW_TITLE_LENGTH = 28;

/** An ended course continues by an edit of its end date. */
const NEXT_STATUSES = {
    active: ['paused', 'stopped'],
    paused: ['active', 'stopped'],
    stopped: ['active'],
    ended: [],
} as const;

const styles = StyleSheet.create({
    pills: {
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 12,
        justifyContent: 'space-between',
    },
    times: { flexShrink: 1 },
});

function SummaryCard({ medication }: { medication: Medication }): ReactNode {
    const formatter = useFormatter();
    const { weekStart } = useSession().user;
    const { t, joinParts } = formatter;
    const { doseText, times, notifyOnMiss } = medication;
    const tone = getMedicationTone(medication, formatter.today);
    const isTitleTruncated =
        useIsNarrowLayout() && medication.name.length > MAX_NARROW_TITLE_LENGTH;
    return (
        <ListCard>
            {isTitleTruncated && <ListRow title={medication.name} />}
            <ListRow
                icon='pill'
                tone={tone}
                title={doseText}
                subtitle={joinParts(
                    formatFrequency(formatter, medication, weekStart),
                    formatCourse(formatter, medication),
                )}
            >
                {medication.isPending && <PendingPill />}
            </ListRow>
            {times.length > 0 && (
                <Row isWrapping style={styles.pills}>
                    <Row isWrapping style={styles.times}>
                        {times.map((time) => (
                            <Pill
                                key={time}
                                tone={tone}
                                icon='time-outline'
                                label={time}
                            />
                        ))}
                    </Row>
                    {notifyOnMiss ? (
                        <Pill
                            tone='brand'
                            icon='notifications-outline'
                            label={t('medications.alertOn')}
                        />
                    ) : (
                        <Pill
                            icon='notifications-off-outline'
                            label={t('medications.alertOff')}
                        />
                    )}
                </Row>
            )}
        </ListCard>
    );
}

function DeferredScheduleBanner({
    medication,
}: {
    medication: Medication;
}): ReactNode {
    const { t, today, joinParts } = useFormatter();
    const revision = getRevision(medication, today);
    const times = joinParts(
        ...listScheduleTimes(revision, today),
        revision.frequency === 'asNeeded' &&
            t('medications.frequencies.asNeeded'),
    );
    return (
        <Banner
            text={t(
                times ? 'medications.deferred' : 'medications.deferredNoDoses',
                { times },
            )}
        />
    );
}

function MedicationDetails({
    medication,
}: {
    medication: Medication;
}): ReactNode {
    const formatter = useFormatter();
    const { t, today, joinParts, formatDateTime } = formatter;
    const getMemberName = useMemberNames();
    const canEdit = usePermission('routines.edit');
    const canGiveNow =
        usePermission('care.mark') && isAvailableAsNeeded(medication, today);
    const { id } = medication;
    const from = addDays(today, 1 - HISTORY_DAYS);
    const doses = useDoses(from, today, id);
    const pastDoses = doses
        .filter(({ state }) => state !== 'pending')
        .reverse();
    const inactiveStatus = formatInactiveStatus(
        formatter,
        medication,
        getMemberName,
    );
    return (
        <Screen
            title={medication.name}
            hasTimes
            subtitle={useCircle().patientName}
            actions={
                canEdit && (
                    <IconButton
                        icon='create-outline'
                        label={t('medications.form.editTitle')}
                        onPress={() => openScreen('EditMedication', { id })}
                    />
                )
            }
            footer={
                canGiveNow && (
                    <Button
                        label={t('medications.giveNow')}
                        onPress={() => openScreen('GiveAsNeeded', { id })}
                    />
                )
            }
        >
            {inactiveStatus ? (
                <Banner tone='warning' text={inactiveStatus} />
            ) : (
                hasDeferredSchedule(medication, today) && (
                    <DeferredScheduleBanner medication={medication} />
                )
            )}
            <SummaryCard medication={medication} />
            {pastDoses.some(({ time }) => time !== null) && (
                <Section title={t('medications.lastDays')}>
                    <AdherenceCard
                        doses={doses.filter(({ time }) => time !== null)}
                        from={from}
                    />
                </Section>
            )}
            {canEdit && (
                <Row isWrapping>
                    {NEXT_STATUSES[getMedicationStatus(medication, today)].map(
                        (status) => (
                            <StatusButton
                                key={status}
                                medications={[medication]}
                                status={status}
                            />
                        ),
                    )}
                </Row>
            )}
            <Section title={t('medications.history')}>
                {pastDoses.length > 0 ? (
                    <ListCard initialRowCount={5}>
                        {pastDoses.map((dose) => (
                            <DoseHistoryRow
                                key={dose.id}
                                dose={dose}
                                currentLabel={medication}
                            />
                        ))}
                    </ListCard>
                ) : (
                    <Card>
                        <AppText color='secondary'>
                            {t('medications.noHistory')}
                        </AppText>
                    </Card>
                )}
            </Section>
            <AppText variant='caption' isCentered>
                {joinParts(
                    t('medications.lastChange'),
                    getMemberName(medication.changedBy),
                    formatDateTime(medication.changedAt),
                )}
            </AppText>
        </Screen>
    );
}

export function MedicationScreen({
    params,
}: ScreenProps<'Medication'>): ReactNode {
    const { t } = useFormatter();
    const medication = useRecord('medication', params.id);
    useLeaveOnDeletion(medication, goBack);
    return medication ? (
        <MedicationDetails medication={medication} />
    ) : (
        <MissingRecord title={t('medications.title')} />
    );
}
