import type { Locale } from '@marva/domain/locales';
import type { ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { LanguagePicker } from '../../components/ui/LanguagePicker';
import { formatFullPeriod } from '../../features/vitals/format';
import { useFormatter } from '../../i18n/use-formatter';
import { PeriodTabs } from './PeriodTabs';
import type { PeriodSelection } from './use-period-selection';

interface DocumentFieldsProps {
    selection: PeriodSelection;
    locale: Locale;
    onLocaleChange(locale: Locale): void;
}

/** The period and the language of a shared document. */
export function DocumentFields({
    selection,
    locale,
    onLocaleChange,
}: DocumentFieldsProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    return (
        <>
            <Field
                label={t('vitals.share.period')}
                hint={formatFullPeriod(formatter, selection.period)}
            >
                <PeriodTabs
                    value={selection.dayCount}
                    onChange={selection.setDayCount}
                />
            </Field>
            <Field
                label={t('vitals.share.language')}
                hint={
                    locale === formatter.locale
                        ? undefined
                        : t('vitals.share.typedTextHint')
                }
            >
                <LanguagePicker value={locale} onChange={onLocaleChange} />
            </Field>
        </>
    );
}
