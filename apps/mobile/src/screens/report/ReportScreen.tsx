import { useState, type ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { HistoryBanner } from '../../components/layout/HistoryBanner';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { CARD_PADDING, ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Column } from '../../components/ui/Stack';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useReportSource } from '../../features/report/queries';
import { renderReport } from '../../features/report/report-document';
import {
    buildFileName,
    describeReadingCount,
} from '../../features/vitals/documents';
import { useFormatter } from '../../i18n/use-formatter';
import { sharePdf } from '../../lib/share';
import { openScreen } from '../../navigation/actions';
import { DocumentFields } from '../vitals/DocumentFields';
import { usePeriodSelection } from '../vitals/use-period-selection';

export function ReportScreen(): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts } = formatter;
    const selection = usePeriodSelection();
    const [locale, setLocale] = useState(formatter.locale);
    const [hasReadingTables, setHasReadingTables] = useState(false);
    const { source, history } = useReportSource(selection.period, locale);
    return (
        <Screen
            title={t('report.title')}
            subtitle={source.circle.patientName}
            footer={
                <>
                    <HistoryBanner
                        history={history}
                        text={t('vitals.incompletePeriod')}
                    />
                    <Button
                        icon='share-outline'
                        label={t('vitals.share.pdf')}
                        disabled={!history.isComplete}
                        onPress={() =>
                            sharePdf(
                                buildFileName(source, 'report.title'),
                                renderReport(source, { hasReadingTables }),
                            )
                        }
                    />
                </>
            }
        >
            <Column gap={16}>
                <DocumentFields
                    selection={selection}
                    locale={locale}
                    onLocaleChange={setLocale}
                />
                <Field label={t('report.contents')}>
                    <ListCard>
                        <ListRow
                            icon='person-outline'
                            title={t('profile.entryHint')}
                        />
                        <ListRow
                            icon='pill'
                            tone='warning'
                            title={t('report.medications')}
                            subtitle={
                                joinParts(
                                    ...source.currentMedications.map(
                                        ({ name }) => name,
                                    ),
                                ) || t('report.noMedications')
                            }
                        />
                        <ListRow
                            icon='checkmark-done-outline'
                            tone='success'
                            title={t('report.doses')}
                        />
                        <ListRow
                            icon='pulse'
                            tone='blue'
                            title={t('report.charts')}
                            subtitle={describeReadingCount(
                                formatter,
                                source,
                                history,
                            )}
                        />
                        <SwitchRow
                            label={t('report.readingTables')}
                            value={hasReadingTables}
                            onChange={setHasReadingTables}
                            style={{ padding: CARD_PADDING }}
                        />
                    </ListCard>
                </Field>
            </Column>
        </Screen>
    );
}

export function ReportMoreEntry(): ReactNode {
    const { t } = useFormatter();
    return (
        <ListRow
            icon='document-text-outline'
            tone='blue'
            title={t('report.title')}
            subtitle={t('report.entryHint')}
            onPress={() => openScreen('Report')}
        />
    );
}
