import { PAY_TYPES, PREMIUM_UNITS } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
    ChoiceField,
    SwitchField,
    WeekdayField,
} from '../../components/form/ChoiceFields';
import { NumberField } from '../../components/form/TextField';
import { Divider } from '../../components/ui/Card';
import { useFormatter } from '../../i18n/use-formatter';
import type { CaregiverFieldsProps } from './caregiver-form-values';

/** The terms without which no pay can be calculated. */
export function PayFields({
    form: { control },
}: CaregiverFieldsProps): ReactNode {
    const { t } = useFormatter();
    const [payType, premiumUnit, hasHolidayRate] = useWatch({
        control,
        name: ['payType', 'premiumUnit', 'hasHolidayRate'],
    });
    const premiumSuffix = t(`payroll.ratePer.${premiumUnit}`, { rate: '₪' });
    return (
        <>
            <ChoiceField
                control={control}
                name='payType'
                label={t('payroll.fields.payType')}
                columnCount={2}
                choices={PAY_TYPES.map((value) => ({
                    value,
                    label: t(`payroll.payTypes.${value}`),
                }))}
            />
            <NumberField
                control={control}
                name='baseRate'
                label={t(
                    payType === 'hourly'
                        ? 'payroll.fields.baseRate'
                        : 'payroll.rows.base',
                )}
                hint={t('payroll.form.ratesHint')}
                suffix={t(
                    `payroll.ratePer.${payType === 'hourly' ? 'hour' : 'month'}`,
                    { rate: '₪' },
                )}
            />
            <Divider />
            <ChoiceField
                control={control}
                name='premiumUnit'
                label={t('payroll.fields.premiumUnit')}
                hint={t('payroll.form.premiumUnitHint')}
                columnCount={2}
                choices={PREMIUM_UNITS.map((value) => ({
                    value,
                    label: t(`payroll.premiumUnits.${value}`),
                }))}
            />

            <NumberField
                control={control}
                name='restDayRate'
                label={t(
                    hasHolidayRate
                        ? 'payroll.fields.restDayRate'
                        : 'payroll.form.premiumRate',
                )}
                suffix={premiumSuffix}
            />
            <SwitchField
                control={control}
                name='hasHolidayRate'
                label={t('payroll.form.hasHolidayRate')}
            />
            {hasHolidayRate && (
                <NumberField
                    control={control}
                    name='holidayRate'
                    label={t('payroll.fields.holidayRate')}
                    suffix={premiumSuffix}
                />
            )}
            <WeekdayField
                control={control}
                name='restWeekday'
                label={t('payroll.fields.restWeekday')}
                isMultiple={false}
            />
        </>
    );
}
