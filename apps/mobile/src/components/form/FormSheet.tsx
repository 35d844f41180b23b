import { useNavigation, useRoute } from '@react-navigation/native';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import {
    get,
    useFormState,
    type FieldError,
    type FieldValues,
} from 'react-hook-form';
import { useFormatter } from '../../i18n/use-formatter';
import { navigationRef } from '../../navigation/actions';
import { useDiscardGuard } from '../../navigation/discard-guard';
import {
    confirmAction,
    dismissActionToast,
    type Action,
} from '../../stores/feedback-store';
import { Sheet, type SheetProps } from '../layout/Sheet';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { InvalidFieldsContext, useErrorScrolling } from './error-scrolling';
import { FORM_ERROR_NAME, type EntryForm } from './use-entry-form';

interface FormSheetProps<Values extends FieldValues> extends Omit<
    SheetProps,
    'footer' | 'actions'
> {
    form: EntryForm<Values>;
    submitLabel?: string;
    /** A consequence of saving; stays in view above the submit button. */
    notice?: ReactNode;
    isDestructive?: boolean;
    /** A header button that closes the sheet when its handler resolves, unless it resolves to false. */
    deleteAction?: Action | false;
    /** Navigates after a save. Default: closes the sheet. */
    onSaved?(): void;
}

/** Submits the enclosing form: the keyboard's Enter key in a field. */
export const SubmitContext = createContext<(() => unknown) | undefined>(
    undefined,
);

/** Shows a failure of `form` that belongs to no field. */
export function FormError<Values extends FieldValues>({
    form,
}: {
    form: EntryForm<Values>;
}): ReactNode {
    const { errors } = useFormState({ control: form.control });
    const message = (get(errors, FORM_ERROR_NAME) as FieldError | undefined)
        ?.message;
    return message ? <Banner tone='danger' text={message} /> : null;
}

/** A sheet that saves `form` once, shows a failed save, and asks before discarding typed input. */
export function FormSheet<Values extends FieldValues>({
    form,
    submitLabel,
    notice,
    isDestructive,
    deleteAction,
    onSaved,
    children,
    ...sheet
}: FormSheetProps<Values>): ReactNode {
    const { t } = useFormatter();
    const navigation = useNavigation();
    const { key: routeKey } = useRoute();
    const { isDirty } = useFormState({ control: form.control });
    const { invalidFields, scrollRef, contentRef, scrollToFirstError } =
        useErrorScrolling();
    const isFinishedRef = useRef(false);
    useEffect(dismissActionToast, []);

    useDiscardGuard(
        isDirty,
        () =>
            isFinishedRef.current ||
            confirmAction({
                title: t('common.discardTitle'),
                message: t('common.discardMessage'),
                confirmLabel: t('common.discard'),
                cancelLabel: t('common.keepEditing'),
                isDestructive: true,
            }),
    );

    const closeSheet = (): void => {
        // Saving may have replaced the navigator, as when it opens another circle.
        if (
            navigationRef.isReady() &&
            navigationRef.getCurrentRoute()?.key === routeKey
        )
            navigation.goBack();
    };
    const finishForm = (leaveSheet: () => void = closeSheet): void => {
        isFinishedRef.current = true;
        leaveSheet();
    };
    const saveEntry = async (): Promise<void> => {
        if (isFinishedRef.current) return;
        if (await form.submitForm()) finishForm(onSaved);
        else void scrollToFirstError();
    };

    return (
        <Sheet
            {...sheet}
            scrollRef={scrollRef}
            actions={
                deleteAction && (
                    <IconButton
                        isPlain
                        icon='trash-outline'
                        color='danger'
                        label={deleteAction.label}
                        onPress={async () =>
                            (await deleteAction.onPress()) !== false &&
                            finishForm()
                        }
                    />
                )
            }
            footer={
                <>
                    {notice}
                    <FormError form={form} />
                    <Button
                        label={submitLabel ?? t('common.save')}
                        tone={isDestructive ? 'danger' : 'brand'}
                        onPress={saveEntry}
                    />
                </>
            }
        >
            <SubmitContext value={saveEntry}>
                <InvalidFieldsContext value={invalidFields}>
                    <Column ref={contentRef} gap={16} collapsable={false}>
                        {children}
                    </Column>
                </InvalidFieldsContext>
            </SubmitContext>
        </Sheet>
    );
}
