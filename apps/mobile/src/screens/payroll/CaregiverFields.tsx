import {
    DOCUMENT_KINDS,
    PAY_TYPES,
    PREMIUM_UNITS,
} from '@marva/domain/payroll/records';
import { useState, type ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { ChoiceField, WeekdayField } from '../../components/form/ChoiceFields';
import { FieldPair } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerFields';
import { NumberField } from '../../components/form/TextField';
import { AppText } from '../../components/ui/AppText';
import { Divider } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatter } from '../../i18n/use-formatter';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import {
    OPTIONAL_NUMBERS,
    type CaregiverValues,
} from './caregiver-form-values';

interface FieldsProps {
    control: Control<CaregiverValues>;
}

export function PayFields({ control }: FieldsProps): ReactNode {
    const { t } = useFormatter();
    const [payType, premiumUnit] = useWatch({
        control,
        name: ['payType', 'premiumUnit'],
    });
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
            <FieldPair>
                {(['restDayRate', 'holidayRate'] as const).map((name) => (
                    <NumberField
                        key={name}
                        control={control}
                        name={name}
                        label={t(`payroll.fields.${name}`)}
                        hint={t(`payroll.premiumUnits.${premiumUnit}`)}
                        suffix='₪'
                        isFlexible
                    />
                ))}
            </FieldPair>
            <WeekdayField
                control={control}
                name='restWeekday'
                label={t('payroll.fields.restWeekday')}
                isMultiple={false}
            />
            <NumberField
                control={control}
                name='leaveDaysPerYear'
                label={t('payroll.fields.leaveDaysPerYear')}
            />
            {(['employeeDeductPct', 'employerSsPct'] as const).map((name) => (
                <NumberField
                    key={name}
                    control={control}
                    name={name}
                    label={t(`payroll.fields.${name}`)}
                    hint={t(`payroll.form.${name}Hint`)}
                    suffix='%'
                />
            ))}
        </>
    );
}

export function DocumentFields({ control }: FieldsProps): ReactNode {
    const { t } = useFormatter();
    return DOCUMENT_KINDS.map((kind) => (
        <PickerField
            key={kind}
            control={control}
            name={`${kind}ExpiryDate`}
            mode='date'
            label={t(`payroll.fields.${kind}ExpiryDate`)}
            hint={
                kind === DOCUMENT_KINDS.at(-1)
                    ? t('payroll.documents.noticeHint')
                    : undefined
            }
            placeholder={t('common.notSet')}
            isClearable
        />
    ));
}

export function PriorLeaveField({ control }: FieldsProps): ReactNode {
    const { t } = useFormatter();
    return (
        <NumberField
            control={control}
            name='priorLeaveDays'
            label={t('payroll.fields.priorLeaveDays')}
            hint={t('payroll.form.priorLeaveDaysHint')}
        />
    );
}

export function EndDateField({ control }: FieldsProps): ReactNode {
    const { t } = useFormatter();
    return (
        <PickerField
            control={control}
            name='endDate'
            mode='date'
            label={t('payroll.fields.endDate')}
            placeholder={t('common.notSet')}
            isClearable
        />
    );
}

/** Collapsed at first; expands when one of its fields is refused. */
export function OptionalFields({ control }: FieldsProps): ReactNode {
    const { t } = useFormatter();
    const [isExpanded, setIsExpanded] = useState(false);
    const isActive = useWatch({ control, name: 'active' });
    const { errors } = useFormState({ control });
    if (
        !isExpanded &&
        (errors.endDate || OPTIONAL_NUMBERS.some((name) => errors[name]))
    )
        setIsExpanded(true);
    return (
        <>
            <Divider />
            <Touchable
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
            >
                <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
                    <Column gap={0} isFlexible>
                        <AppText variant='section' color='brand'>
                            {t('payroll.form.more')}
                        </AppText>
                        <AppText variant='caption'>
                            {t('payroll.form.moreHint')}
                        </AppText>
                    </Column>
                    <Icon
                        name={isExpanded ? 'chevron-up' : 'chevron-down'}
                        color='brand'
                    />
                </Row>
            </Touchable>
            {isExpanded && (
                <>
                    <NumberField
                        control={control}
                        name='setAsidePct'
                        label={t('payroll.fields.setAsidePct')}
                        hint={t('payroll.form.setAsidePctHint')}
                        suffix='%'
                    />
                    <NumberField
                        control={control}
                        name='holidaysPerYear'
                        label={t('payroll.fields.holidaysPerYear')}
                    />
                    <PriorLeaveField control={control} />
                    <DocumentFields control={control} />
                    {isActive && <EndDateField control={control} />}
                </>
            )}
        </>
    );
}
