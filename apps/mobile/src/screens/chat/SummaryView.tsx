import {
    SUMMARY_SECTIONS,
    type PatientSummary,
    type SummarySection,
} from '@marva/domain/chat/summary';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { formatSchedule } from '../../features/medications/format';
import { formatReading } from '../../features/vitals/format';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';

function listSectionLines(
    formatter: Formatter,
    { profile, medications = [], vitals = [] }: PatientSummary,
    section: SummarySection,
): string[] {
    const { t, joinParts, formatDateTime } = formatter;
    switch (section) {
        case 'profile':
            return [
                profile?.birthYear &&
                    t('chat.summary.birthYear', {
                        year: String(profile.birthYear),
                    }),
                profile?.conditions && joinParts(profile.conditions),
                profile?.allergies &&
                    t('chat.summary.allergies', {
                        allergies: profile.allergies,
                    }),
            ].flatMap((line) => line || []);
        case 'medications':
            return medications.map(
                (medication) =>
                    `${joinParts(medication.name, medication.doseText)} · ${formatSchedule(formatter, medication)}`,
            );
        case 'vitals':
            return vitals.map((reading) =>
                joinParts(
                    t(`vitals.shortTypes.${reading.type}`),
                    formatReading(formatter, reading),
                    formatDateTime(reading.takenAt),
                ),
            );
    }
}

/** The content of one section, the same in the preview and in the thread. */
export function SummaryLines({
    summary,
    section,
}: {
    summary: PatientSummary;
    section: SummarySection;
}): ReactNode {
    const formatter = useFormatter();
    const lines = listSectionLines(formatter, summary, section);
    return (
        <Column gap={2}>
            {(lines.length > 0
                ? lines
                : [formatter.t('chat.summary.noRecords')]
            ).map((line, index) => (
                <AppText key={index} variant='caption' color='text' selectable>
                    {line}
                </AppText>
            ))}
        </Column>
    );
}

export function SummaryView({
    summary,
}: {
    summary: PatientSummary;
}): ReactNode {
    const { t } = useFormatter();
    return (
        <Column gap={8}>
            <Row gap={6}>
                <Icon name='document-text-outline' size={18} color='blue' />
                <AppText variant='section'>{t('chat.summary.title')}</AppText>
            </Row>
            {SUMMARY_SECTIONS.filter((section) => summary[section]).map(
                (section) => (
                    <Column key={section} gap={2}>
                        <AppText variant='pill' color='secondary'>
                            {t(`chat.summary.sections.${section}`)}
                        </AppText>
                        <SummaryLines summary={summary} section={section} />
                    </Column>
                ),
            )}
        </Column>
    );
}
