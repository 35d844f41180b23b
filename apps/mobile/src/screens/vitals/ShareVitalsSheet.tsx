import { PERIOD_DAY_COUNTS } from '@marva/domain/vitals/periods';
import { useState, type ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { HistoryBanner } from '../../components/layout/HistoryBanner';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import {
    buildFileName,
    buildVitalsCsv,
    describeReadingCount,
    renderVitalsDocument,
} from '../../features/vitals/documents';
import { useVitalsSource } from '../../features/vitals/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { sharePdf, shareTextFile } from '../../lib/share';
import type { ScreenProps } from '../../navigation/area';
import { parseDateParameter } from '../../navigation/parameters';
import { DocumentFields } from './DocumentFields';
import { usePeriodSelection } from './use-period-selection';
import { parseVitalType } from './vital-types';

export function ShareVitalsSheet({
    params,
}: ScreenProps<'ShareVitals'>): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const type = parseVitalType(params?.type);
    const selection = usePeriodSelection(
        PERIOD_DAY_COUNTS.find((dayCount) => String(dayCount) === params?.days),
        parseDateParameter(params?.to),
    );
    const [locale, setLocale] = useState(formatter.locale);
    const [hasAllTypes, setHasAllTypes] = useState(false);
    const { source: fullSource, history } = useVitalsSource(
        selection.period,
        locale,
    );
    const source = {
        ...fullSource,
        charts: fullSource.charts.filter(
            (chart) => hasAllTypes || chart.type === type,
        ),
    };
    const isDisabled = source.charts.length === 0 || !history.isComplete;

    return (
        <Sheet
            title={t('vitals.share.title')}
            subtitle={source.circle.patientName}
            footer={
                <>
                    <HistoryBanner
                        history={history}
                        text={t('vitals.incompletePeriod')}
                    />
                    <Button
                        icon='document-text-outline'
                        label={t('vitals.share.pdf')}
                        disabled={isDisabled}
                        onPress={() =>
                            sharePdf(
                                buildFileName(source, 'vitals.title'),
                                renderVitalsDocument(source),
                            )
                        }
                    />
                    <Button
                        variant='outline'
                        icon='grid-outline'
                        label={t('vitals.share.csv')}
                        disabled={isDisabled}
                        onPress={() => shareTextFile(buildVitalsCsv(source))}
                    />
                </>
            }
        >
            <Field
                label={t('vitals.share.scope')}
                hint={describeReadingCount(formatter, source, history)}
            >
                <ChoiceGroup
                    label={t('vitals.share.scope')}
                    columnCount={2}
                    choices={[
                        { value: false, label: t(`vitals.types.${type}`) },
                        { value: true, label: t('vitals.share.allTypes') },
                    ]}
                    selectedValues={[hasAllTypes]}
                    onSelect={setHasAllTypes}
                />
            </Field>
            <DocumentFields
                selection={selection}
                locale={locale}
                onLocaleChange={setLocale}
            />
        </Sheet>
    );
}
