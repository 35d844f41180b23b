import { DEFAULT_CURRENCY } from '@marva/domain/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ChoiceDialog } from '../../components/ui/ChoiceDialog';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';

/** The same in each language's font, so that the button matches the input and its border. */
export const AMOUNT_INPUT_HEIGHT = 60;

/** The API accepts any three-letter code. */
const OFFERED_CURRENCIES = [
    DEFAULT_CURRENCY,
    'USD',
    'EUR',
    'GBP',
    'CAD',
    'JOD',
    'RUB',
    'UAH',
] as const;

export function CurrencyButton({
    value,
    onChange,
}: {
    value: string;
    onChange(currency: string): void;
}): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const label = t('expenses.currency');
    return (
        <>
            <Button
                variant='outline'
                icon='chevron-down'
                label={value === DEFAULT_CURRENCY ? '₪' : value}
                aria-label={`${label}: ${value}`}
                isCompact
                style={{
                    minHeight: AMOUNT_INPUT_HEIGHT + 2,
                    flexDirection: 'row-reverse',
                }}
                onPress={() => {
                    Keyboard.dismiss();
                    setIsOpen(true);
                }}
            />
            {isOpen && (
                <ChoiceDialog title={label} onDismiss={() => setIsOpen(false)}>
                    <ChoiceGroup<string>
                        label={label}
                        columnCount={2}
                        choices={OFFERED_CURRENCIES.map((code) => ({
                            value: code,
                            label: t(`expenses.currencies.${code}`),
                        }))}
                        selectedValues={[value]}
                        onSelect={(currency) => {
                            onChange(currency);
                            setIsOpen(false);
                        }}
                    />
                </ChoiceDialog>
            )}
        </>
    );
}
