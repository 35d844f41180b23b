import { addExpense } from '@marva/domain/expenses/mutations';
import {
    EXPENSE_CATEGORIES,
    type Expense,
} from '@marva/domain/expenses/records';
import { DEFAULT_CURRENCY } from '@marva/domain/money';
import { getMonth } from '@marva/domain/time/local-date';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChoiceField, MemberField } from '../../components/form/ChoiceFields';
import { Field } from '../../components/form/Field';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerFields';
import {
    NumberField,
    TextField,
    toNumberText,
} from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Row } from '../../components/ui/Stack';
import {
    useCircle,
    useCurrentMember,
    useMemberNames,
    usePermission,
} from '../../features/circles/queries';
import {
    deleteExpense,
    saveExpense,
    type ReceiptChange,
} from '../../features/expenses/mutations';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { goBack, openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { CATEGORY_APPEARANCES } from './category-appearances';
import { AMOUNT_INPUT_HEIGHT, CurrencyButton } from './CurrencyButton';
import { ReceiptField } from './ReceiptField';

const UNCHANGED_RECEIPT: ReceiptChange = { photoUri: null, isRemoved: false };

function ExpenseForm({ expense }: { expense?: Expense }): ReactNode {
    const { t, today, joinParts, formatDateTime } = useFormatter();
    const getMemberName = useMemberNames();
    const currentMember = useCurrentMember();
    const canOpenPayslip = usePermission('payroll.manage');
    const isNarrow = useIsNarrowLayout();
    const newId = useNewId();
    const id = expense?.id ?? newId;
    const payslipId = expense?.payslipId;
    const [photoEncoding, setPhotoEncoding] = useState<Promise<void>>();
    const form = useEntryForm({
        defaultValues: {
            amount: toNumberText(expense?.amount, 2),
            currency: expense?.currency ?? DEFAULT_CURRENCY,
            category: expense?.category ?? 'medical',
            date: expense?.date ?? today,
            payerId: expense ? expense.payerId : currentMember.id,
            note: expense?.note ?? '',
            receipt: UNCHANGED_RECEIPT,
        },
        schema: addExpense.schema,
        buildInput: (values, { readNumber }) => ({
            ...values,
            id,
            amount: readNumber('amount'),
        }),
        async onSubmit(input): Promise<void> {
            await photoEncoding;
            await saveExpense(input, form.getValues('receipt'), expense);
        },
    });
    const { control } = form;
    const { value: currency, onChange: setCurrency } = useController({
        control,
        name: 'currency',
    }).field;
    const { value: receipt, onChange: setReceipt } = useController({
        control,
        name: 'receipt',
    }).field;

    return (
        <FormSheet
            form={form}
            title={t(expense ? 'expenses.editTitle' : 'expenses.newTitle')}
            subtitle={useCircle().patientName}
            submitLabel={t('expenses.save')}
            deleteAction={
                expense && {
                    label: t('expenses.delete'),
                    onPress: () => deleteExpense(id, t('expenses.deleted')),
                }
            }
            onSaved={() => {
                goBack();
                openScreen('Expenses', {
                    month: getMonth(form.getValues('date')),
                });
            }}
        >
            {payslipId ? (
                <Banner
                    text={t('expenses.fromPayslip')}
                    action={
                        canOpenPayslip
                            ? {
                                  label: t('expenses.openPayslip'),
                                  onPress: () =>
                                      openScreen('Payslip', { id: payslipId }),
                              }
                            : undefined
                    }
                />
            ) : null}
            <Row style={{ alignItems: 'flex-start' }}>
                <NumberField
                    control={control}
                    name='amount'
                    label={t('expenses.amount')}
                    isFlexible
                    isLarge
                    style={{
                        minHeight: AMOUNT_INPUT_HEIGHT,
                        paddingVertical: 0,
                    }}
                    autoFocus={!expense}
                />
                <Field label={t('expenses.currency')}>
                    <CurrencyButton value={currency} onChange={setCurrency} />
                </Field>
            </Row>
            <ChoiceField
                control={control}
                name='category'
                label={t('expenses.category')}
                columnCount={isNarrow ? 2 : 3}
                choices={EXPENSE_CATEGORIES.map((value) => ({
                    value,
                    label: t(`expenses.categories.${value}`),
                    icon: CATEGORY_APPEARANCES[value].icon,
                }))}
            />
            <TextField
                control={control}
                name='note'
                label={t('common.optionalField', { label: t('common.note') })}
                placeholder={t('expenses.noteExample')}
            />
            <ReceiptField
                expenseId={id}
                value={receipt}
                onChange={setReceipt}
                onEncodingStart={setPhotoEncoding}
            />
            <PickerField
                control={control}
                name='date'
                mode='date'
                label={t('expenses.date')}
            />
            <MemberField
                control={control}
                name='payerId'
                label={t('expenses.payer')}
                emptyLabel={t('expenses.otherPayer')}
                permission='care.mark'
            />
            {expense && (
                <AppText variant='caption'>
                    {joinParts(
                        t('expenses.addedBy', {
                            name: getMemberName(expense.createdBy),
                        }),
                        formatDateTime(expense.createdAt),
                    )}
                </AppText>
            )}
        </FormSheet>
    );
}

export function NewExpenseSheet(): ReactNode {
    return <ExpenseForm />;
}

export function EditExpenseSheet({
    params,
}: ScreenProps<'EditExpense'>): ReactNode {
    const { t } = useFormatter();
    const expense = useEditedRecord(useRecord('expense', params.id));
    return expense ? (
        <ExpenseForm expense={expense} />
    ) : (
        <MissingRecord title={t('expenses.editTitle')} isSheet />
    );
}
