import { groupBy, sortBy } from '@marva/domain/collections';
import { countGivenDoses } from '@marva/domain/medications/daily-doses';
import { getEffectiveState } from '@marva/domain/medications/marks';
import { listDates, type LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import type { Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useAppTheme } from '../../styles/theme';
import { DOSE_STATE_APPEARANCES } from './dose-appearances';

const styles = StyleSheet.create({
    total: { alignItems: 'baseline' },
    cell: {
        flex: 1,
        height: 26,
        borderRadius: 6,
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
    axis: { justifyContent: 'space-between' },
});

function DoseCell({ dose }: { dose?: Dose }): ReactNode {
    const { tones, palette } = useAppTheme();
    if (!dose)
        return <View style={[styles.cell, { borderColor: palette.divider }]} />;
    const { icon, tone } = DOSE_STATE_APPEARANCES[getEffectiveState(dose)];
    return (
        <View
            style={[
                styles.cell,
                {
                    backgroundColor: tones[tone].container,
                    borderColor: `${tones[tone].color}40`,
                },
            ]}
        >
            <Icon name={icon} size={13} color={tone} />
        </View>
    );
}

/** The scheduled `doses` since `from` as a grid of times by days. Screen readers get the same facts from the history list. */
export function AdherenceCard({
    doses,
    from,
}: {
    doses: Dose[];
    from: LocalDate;
}): ReactNode {
    const { t, today, formatDay } = useFormatter();
    const dates = listDates(from, today);
    const rows = sortBy(
        groupBy(doses, ({ time }) => time ?? ''),
        ([time]) => time,
    );
    return (
        <Card style={{ gap: 8 }}>
            <Row gap={6} isWrapping style={styles.total}>
                <AppText variant='numeral'>
                    {t('medications.givenRatio', {
                        givenCount: countGivenDoses(doses),
                        totalCount: doses.filter(
                            ({ state }) => state !== 'pending',
                        ).length,
                    })}
                </AppText>
                <AppText variant='caption'>
                    {t('medications.dosesGiven')}
                </AppText>
            </Row>
            <Column gap={6} aria-hidden>
                {rows.map(([time, rowDoses]) => (
                    <Column key={time} gap={2}>
                        <AppText variant='caption'>{time}</AppText>
                        <Row gap={3}>
                            {dates.map((date) => (
                                <DoseCell
                                    key={date}
                                    dose={rowDoses.find(
                                        (dose) => dose.date === date,
                                    )}
                                />
                            ))}
                        </Row>
                    </Column>
                ))}
                <Row style={styles.axis}>
                    <AppText variant='caption'>{formatDay(from)}</AppText>
                    <AppText variant='caption'>{t('common.today')}</AppText>
                </Row>
            </Column>
        </Card>
    );
}
