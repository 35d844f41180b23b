import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useEscapeKey } from '../../lib/escape-key';
import { useOverlayFocus } from '../../lib/overlay-focus';
import { useFeedbackStore } from '../../stores/feedback-store';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { AppText } from './AppText';

interface AppDialogProps {
    title: string;
    onDismiss(): void;
    /** A tap outside does not dismiss it; Escape and Android's back button do. */
    isAnswerRequired?: boolean;
    children: ReactNode;
}

const useStyles = createThemedStyles(({ palette }) => ({
    surface: {
        alignSelf: 'center',
        width: '90%',
        maxWidth: 420,
        maxHeight: '85%',
        borderRadius: RADIUS.sheet,
        backgroundColor: palette.card,
    },
    dialog: { flexShrink: 1 },
    content: { padding: 20, gap: 12 },
}));

function addOpenDialogs(count: number): void {
    useFeedbackStore.setState(({ openDialogCount }) => ({
        openDialogCount: openDialogCount + count,
    }));
}

/** A centred dialog for a question or a short choice, open while it is mounted. Typing belongs in a `Sheet`. */
export function AppDialog({
    title,
    onDismiss,
    isAnswerRequired = false,
    children,
}: AppDialogProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const focusRef = useOverlayFocus();
    useEscapeKey(onDismiss);
    useEffect(() => {
        addOpenDialogs(1);
        return () => addOpenDialogs(-1);
    }, []);
    return (
        <Portal>
            <Modal
                visible
                dismissable={!isAnswerRequired}
                dismissableBackButton
                onDismiss={onDismiss}
                overlayAccessibilityLabel={t('common.dismiss')}
                contentContainerStyle={styles.surface}
            >
                <View
                    ref={focusRef}
                    role='alertdialog'
                    aria-modal
                    aria-label={title}
                    style={styles.dialog}
                >
                    <ScrollView
                        contentContainerStyle={styles.content}
                        keyboardShouldPersistTaps='handled'
                    >
                        <AppText variant='title' role='heading' aria-level={2}>
                            {title}
                        </AppText>
                        {children}
                    </ScrollView>
                </View>
            </Modal>
        </Portal>
    );
}
