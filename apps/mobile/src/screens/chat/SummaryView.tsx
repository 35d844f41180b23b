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

interface SummaryLine {
    /** Emphasized before `text`. */
    label?: string;
    text: string;
}

function listSectionLines(
    formatter: Formatter,
    { profile, medications = [], vitals = [] }: PatientSummary,
    section: SummarySection,
): SummaryLine[] {
    const { t, joinParts, formatDateTime } = formatter;
    switch (section) {
        case 'profile':
            return [
                profile?.birthYear &&
                    t('chat.summary.birthYear', {
                        year: String(profile.birthYear),
                    }),
                joinParts(profile?.conditions),
                profile?.allergies &&
                    t('chat.summary.allergies', {
                        allergies: profile.allergies,
                    }),
            ].flatMap((text) => (text ? { text } : []));
        case 'medications':
            return medications.map((medication) => ({
                label: joinParts(medication.name),
                text: `${joinParts(medication.doseText)}\n${formatSchedule(formatter, medication)}`,
            }));
        case 'vitals':
            return vitals.map((reading) => ({
                label: joinParts(
                    t(`vitals.shortTypes.${reading.type}`),
                    formatReading(formatter, reading),
                ),
                text: formatDateTime(reading.takenAt),
            }));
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
    if (lines.length === 0)
        return (
            <AppText variant='caption'>
                {formatter.t('chat.summary.noRecords')}
            </AppText>
        );
    return (
        <Column gap={6}>
            {lines.map(({ label, text }, index) => (
                <Column key={index} gap={0}>
                    {label ? (
                        <AppText variant='pill' selectable>
                            {label}
                        </AppText>
                    ) : null}
                    <AppText variant='caption' color='secondary' selectable>
                        {text}
                    </AppText>
                </Column>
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
                        <AppText variant='pill' color='blue'>
                            {t(`chat.summary.sections.${section}`)}
                        </AppText>
                        <SummaryLines summary={summary} section={section} />
                    </Column>
                ),
            )}
        </Column>
    );
}
