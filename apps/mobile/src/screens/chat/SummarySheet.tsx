import {
    SUMMARY_SECTIONS,
    type SummarySection,
} from '@marva/domain/chat/summary';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ErrorCard, LoadingCard } from '../../components/ui/MessageCard';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { sendMessage } from '../../features/chat/mutations';
import { useChatThread } from '../../features/chat/queries';
import { usePatientSummary } from '../../features/chat/use-patient-summary';
import { useCircle } from '../../features/circles/queries';
import { goBack } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { SummaryLines } from './SummaryView';

export function SummarySheet({
    params: { sessionId },
}: ScreenProps<'ChatSummary'>): ReactNode {
    const { t } = useTranslation();
    const circle = useCircle();
    const { data: thread, error, refetch } = useChatThread(sessionId);
    const [sections, setSections] =
        useState<readonly SummarySection[]>(SUMMARY_SECTIONS);
    const summary = usePatientSummary(sections);
    const title = t('chat.summary.attach');

    if (!thread) {
        return (
            <Sheet title={title}>
                {error ? (
                    <ErrorCard error={error} onRetry={refetch} />
                ) : (
                    <LoadingCard />
                )}
            </Sheet>
        );
    }
    // The open circle's records describe another patient.
    if (thread.chat.circleId !== circle.id) {
        return (
            <Sheet title={title}>
                <Banner text={t('chat.summary.otherCircle')} />
            </Sheet>
        );
    }
    return (
        <Sheet
            title={title}
            subtitle={circle.patientName}
            footer={
                <Button
                    icon='send'
                    label={t('chat.summary.send')}
                    disabled={sections.length === 0}
                    onPress={() =>
                        sendMessage({ sessionId, summary }).then(goBack)
                    }
                />
            }
        >
            <AppText color='secondary'>{t('chat.summary.explanation')}</AppText>
            {SUMMARY_SECTIONS.map((section) => (
                <Card
                    key={section}
                    style={{
                        gap: 0,
                        paddingTop: 4,
                        paddingBottom: summary[section] ? 14 : 4,
                    }}
                >
                    <SwitchRow
                        label={t(`chat.summary.sections.${section}`)}
                        value={sections.includes(section)}
                        onChange={(isIncluded) =>
                            setSections(
                                isIncluded
                                    ? [...sections, section]
                                    : sections.filter(
                                          (other) => other !== section,
                                      ),
                            )
                        }
                    />
                    {summary[section] && (
                        <SummaryLines summary={summary} section={section} />
                    )}
                </Card>
            ))}
        </Sheet>
    );
}
