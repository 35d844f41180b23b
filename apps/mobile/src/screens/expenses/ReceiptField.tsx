import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/form/Field';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { StackableRow } from '../../components/ui/Stack';
import type { ReceiptChange } from '../../features/expenses/mutations';
import { updatePendingReceipt } from '../../features/expenses/pending-receipts';
import {
    usePendingReceipt,
    useReceiptSource,
} from '../../features/expenses/queries';
import { useRecord } from '../../features/sync/queries';
import { describeError } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';
import {
    pickPhoto,
    type PhotoResult,
    type PhotoSource,
} from '../../lib/photos/photo-picker';
import { openScreen } from '../../navigation/actions';
import { RADIUS, useAppTheme } from '../../styles/theme';
import { ReceiptImage } from './ReceiptImage';

interface ReceiptFieldProps {
    expenseId: string;
    value: ReceiptChange;
    onChange(value: ReceiptChange): void;
    /** A chosen photo is being encoded; `completion` resolves after its `onChange`. */
    onEncodingStart(completion: Promise<void>): void;
}

export function ReceiptField({
    expenseId,
    value,
    onChange,
    onEncodingStart,
}: ReceiptFieldProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { palette } = useAppTheme();
    const { photoUri, isRemoved } = value;
    const [pickerStatus, setPickerStatus] = useState<PhotoResult['status']>();
    const pendingReceipt = usePendingReceipt(expenseId);
    const savedSource = useReceiptSource(useRecord('expense', expenseId));
    const pickedSource = useMemo(
        () => (photoUri ? { uri: photoUri } : null),
        [photoUri],
    );
    const source = pickedSource ?? (isRemoved ? null : savedSource);

    const addPhoto = (photoSource: PhotoSource): Promise<void> => {
        const completion: Promise<void> = pickPhoto(photoSource, () =>
            onEncodingStart(completion),
        ).then((result) => {
            setPickerStatus(result.status);
            if (result.status === 'picked')
                onChange({ ...value, photoUri: result.uri });
        });
        return completion;
    };

    return (
        <Field
            label={t('common.optionalField', { label: t('expenses.receipt') })}
        >
            {source ? (
                <ListCard>
                    <ListRow
                        leading={
                            <View aria-hidden>
                                <IconTile
                                    icon='receipt-outline'
                                    tone='neutral'
                                    size={48}
                                />
                                <ReceiptImage
                                    source={source}
                                    style={[
                                        StyleSheet.absoluteFill,
                                        {
                                            borderRadius: RADIUS.control,
                                            borderWidth: 1,
                                            borderColor: palette.outline,
                                        },
                                    ]}
                                />
                            </View>
                        }
                        title={t(
                            pickedSource
                                ? 'expenses.receiptAttached'
                                : 'expenses.viewReceipt',
                        )}
                        titleColor={pickedSource ? 'text' : 'brand'}
                        onPress={
                            pickedSource
                                ? undefined
                                : () => openScreen('Receipt', { id: expenseId })
                        }
                        trailing={
                            <IconButton
                                isPlain
                                icon='close-circle-outline'
                                label={t('expenses.removeReceipt')}
                                onPress={() =>
                                    onChange({
                                        photoUri: null,
                                        isRemoved: savedSource !== null,
                                    })
                                }
                            />
                        }
                    />
                </ListCard>
            ) : (
                <StackableRow>
                    <Button
                        isCompact
                        isFlexible
                        variant='outline'
                        icon='camera-outline'
                        label={t('expenses.camera')}
                        onPress={() => addPhoto('camera')}
                    />
                    <Button
                        isCompact
                        isFlexible
                        variant='outline'
                        icon='image-outline'
                        label={t('expenses.library')}
                        onPress={() => addPhoto('library')}
                    />
                </StackableRow>
            )}
            {(pickerStatus === 'denied' || pickerStatus === 'unreadable') && (
                <Banner
                    tone='warning'
                    text={t(`expenses.photo.${pickerStatus}`)}
                />
            )}
            {pendingReceipt?.error && source === savedSource ? (
                <Banner
                    tone='danger'
                    text={`${t('expenses.uploadFailed')}. ${describeError(formatter, pendingReceipt.error)}`}
                    action={{
                        label: t('common.retry'),
                        onPress: () =>
                            updatePendingReceipt(pendingReceipt.name, {
                                error: undefined,
                            }),
                    }}
                />
            ) : null}
        </Field>
    );
}
