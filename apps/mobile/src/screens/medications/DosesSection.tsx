import {
    countGivenDoses,
    isEarly,
    selectLastNightDoses,
} from '@marva/domain/medications/daily-doses';
import { isAvailableAsNeeded } from '@marva/domain/medications/schedule';
import { addDays, type LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card, ListCard } from '../../components/ui/Card';
import { ErrorCard, LoadingCard } from '../../components/ui/MessageCard';
import { Section } from '../../components/ui/Section';
import {
    useDoseHistory,
    useDoses,
    useMedications,
} from '../../features/medications/queries';
import { useRecords } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useNow } from '../../stores/clock-store';
import { AsNeededRow } from './AsNeededRow';
import { DoseList } from './DoseList';
import { MedicationBanners } from './MedicationBanners';

function DaySection({ date }: { date: LocalDate }): ReactNode {
    const { t, today } = useFormatter();
    const { isLoading, error, retry } = useDoseHistory(date);
    const doses = useDoses(date, date);
    if (isLoading) return <LoadingCard />;
    if (error) return <ErrorCard error={error} onRetry={retry} />;
    return (
        <Section
            testID='doses'
            title={
                doses.length > 0 && date <= today
                    ? t('medications.dosesProgress', {
                          count: countGivenDoses(doses),
                          totalCount: doses.length,
                      })
                    : t('medications.doses')
            }
            action={{
                label: t('medications.title'),
                onPress: () => openScreen('Medications'),
            }}
        >
            {doses.length > 0 ? (
                <DoseList
                    key={date}
                    doses={doses}
                    isReadOnly={date !== today}
                />
            ) : (
                <Card>
                    <AppText color='secondary'>
                        {t('medications.noDoses')}
                    </AppText>
                </Card>
            )}
        </Section>
    );
}

/** Today's doses, with those on either side of midnight that still need attention. */
function TodaySections(): ReactNode {
    const { t, today, timezone } = useFormatter();
    const now = useNow();
    const medications = useMedications();
    const [yesterday, tomorrow] = [addDays(today, -1), addDays(today, 1)];
    const lastNightDoses = selectLastNightDoses(
        useDoses(yesterday, yesterday),
        now,
        timezone,
    );
    const afterMidnightDoses = useDoses(tomorrow, tomorrow).filter(
        (dose) => !isEarly(dose, now),
    );
    const asNeededMedications = medications.filter((medication) =>
        isAvailableAsNeeded(medication, today),
    );
    return (
        <>
            {lastNightDoses.length > 0 && (
                <Section
                    title={t('medications.lastNight')}
                    testID='last-night-doses'
                >
                    <DoseList doses={lastNightDoses} />
                </Section>
            )}
            <DaySection date={today} />
            {afterMidnightDoses.length > 0 && (
                <Section title={t('medications.afterMidnight')}>
                    <DoseList doses={afterMidnightDoses} />
                </Section>
            )}
            {asNeededMedications.length > 0 && (
                <Section title={t('medications.frequencies.asNeeded')}>
                    <ListCard>
                        {asNeededMedications.map((medication) => (
                            <AsNeededRow
                                key={medication.id}
                                medication={medication}
                            />
                        ))}
                    </ListCard>
                </Section>
            )}
        </>
    );
}

export function DosesSection({ date }: { date: LocalDate }): ReactNode {
    const { today } = useFormatter();
    const hasMedications = useMedications().length > 0;
    const hasDoses = useRecords('doseEvent').some(
        ({ actedAt }) => actedAt !== null,
    );
    const hasList = hasMedications || hasDoses;
    if (date !== today) return hasList && <DaySection date={date} />;
    return (
        <>
            <MedicationBanners />
            {hasList && <TodaySections />}
        </>
    );
}
