import { LOCALES, type Locale } from '@marva/domain/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { loadTranslations } from '../../i18n/translations';
import { LANGUAGE_NAMES } from '../../i18n/translator';
import { ChoiceGroup } from './ChoiceGroup';

const LANGUAGE_CHOICES = LOCALES.map((locale) => ({
    value: locale,
    label: LANGUAGE_NAMES[locale],
}));

/** Calls `onChange` once the chosen language is loaded. */
export function LanguagePicker({
    value,
    onChange,
}: {
    value: Locale;
    onChange(locale: Locale): unknown;
}): ReactNode {
    return (
        <ChoiceGroup
            label={useTranslation().t('common.language')}
            choices={LANGUAGE_CHOICES}
            selectedValues={[value]}
            onSelect={async (locale) => {
                await loadTranslations(locale);
                await onChange(locale);
            }}
            columnCount={2}
        />
    );
}
