import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { describeError } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';
import { useFeedbackStore } from '../../stores/feedback-store';
import { RADIUS } from '../../styles/theme';
import { AppDialog } from '../ui/AppDialog';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Stack';
import { FixedArea } from './FixedArea';
import { InertView } from './InertView';

const SHORT_TOAST_DURATION_MS = 3_500;
const LONG_TOAST_DURATION_MS = 8_000;

const styles = StyleSheet.create({
    aboveTabBar: { bottom: 72, alignItems: 'center' },
    aboveControls: { bottom: 140, alignItems: 'center' },
    toast: { width: '92%', maxWidth: 480, borderRadius: RADIUS.button },
    toastContent: { flexDirection: 'row', alignItems: 'center' },
    toastText: { flex: 1 },
    toastAction: { marginVertical: -12, marginEnd: -8 },
});

function dismissToast(): void {
    useFeedbackStore.setState({ toast: null });
}

function CurrentToast(): ReactNode {
    const formatter = useFormatter();
    const toast = useFeedbackStore((state) => state.toast);
    const hasBottomControls = useFeedbackStore(
        (state) => state.hasBottomControls,
    );
    if (!toast) return null;
    const { action } = toast;
    return (
        <Snackbar
            key={toast.id}
            visible
            duration={
                action || 'error' in toast
                    ? LONG_TOAST_DURATION_MS
                    : SHORT_TOAST_DURATION_MS
            }
            onDismiss={dismissToast}
            wrapperStyle={
                hasBottomControls ? styles.aboveControls : styles.aboveTabBar
            }
            style={styles.toast}
            testID='toast'
        >
            <FixedArea style={styles.toastContent}>
                <AppText color='page' style={styles.toastText}>
                    {'text' in toast
                        ? toast.text
                        : describeError(formatter, toast.error)}
                </AppText>
                {action && (
                    <Button
                        variant='text'
                        tone='page'
                        label={action.label}
                        style={styles.toastAction}
                        onPress={() => {
                            dismissToast();
                            return action.onPress();
                        }}
                    />
                )}
            </FixedArea>
        </Snackbar>
    );
}

function CurrentConfirmation(): ReactNode {
    const { t } = useFormatter();
    const confirmation = useFeedbackStore((state) => state.confirmation);
    if (!confirmation) return null;
    const closeDialog = (isConfirmed: boolean): void => {
        useFeedbackStore.setState({ confirmation: null });
        confirmation.resolve(isConfirmed);
    };
    return (
        <AppDialog
            title={confirmation.title}
            isAnswerRequired
            onDismiss={() => closeDialog(false)}
        >
            {confirmation.message ? (
                <AppText color='secondary'>{confirmation.message}</AppText>
            ) : null}
            <Column gap={8}>
                <Button
                    isCompact
                    tone={confirmation.isDestructive ? 'danger' : 'brand'}
                    label={confirmation.confirmLabel}
                    onPress={() => closeDialog(true)}
                />
                <Button
                    isCompact
                    variant='outline'
                    label={confirmation.cancelLabel ?? t('common.cancel')}
                    onPress={() => closeDialog(false)}
                />
            </Column>
        </AppDialog>
    );
}

/** Draws the toasts and confirmations of the feedback store over `children`. */
export function FeedbackHost({ children }: { children: ReactNode }): ReactNode {
    const hasOpenDialog = useFeedbackStore(
        (state) => state.openDialogCount > 0,
    );
    return (
        <>
            <InertView isInert={hasOpenDialog}>{children}</InertView>
            <CurrentToast />
            <CurrentConfirmation />
        </>
    );
}
