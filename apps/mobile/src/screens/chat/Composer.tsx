import { MAX_MESSAGE_LENGTH } from '@marva/domain/chat/messages';
import type { ReactNode } from 'react';
import { TextBox } from '../../components/form/TextBox';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { sendMessage } from '../../features/chat/mutations';
import { useDraft } from '../../features/chat/use-draft';
import { describeIssue } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';
import { getMessageInputProps } from '../../lib/message-input';
import { showErrorToast, type Action } from '../../stores/feedback-store';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { getTextMetrics } from '../../styles/typography';

const CONTROL_HEIGHT = 48;

const useStyles = createThemedStyles(({ tones }) => ({
    row: { alignItems: 'flex-end' },
    input: {
        minHeight: CONTROL_HEIGHT - 2,
        maxHeight: 134,
        lineHeight: getTextMetrics('input').lineHeight,
    },
    attachButton: { height: CONTROL_HEIGHT, marginHorizontal: -8 },
    sendButton: {
        width: CONTROL_HEIGHT,
        height: CONTROL_HEIGHT,
        borderRadius: RADIUS.button,
        backgroundColor: tones.brand.color,
    },
}));

export function Composer({
    sessionId,
    attachAction,
}: {
    sessionId: string;
    attachAction?: Action;
}): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const styles = useStyles();
    const [text, setText] = useDraft(sessionId);
    const isTooLong = text.trim().length > MAX_MESSAGE_LENGTH;
    // The field clears at once, so a second tap sends nothing and further typing is not erased.
    const submitText = (): void => {
        if (!text.trim() || isTooLong) return;
        setText('');
        sendMessage({ sessionId, text }).catch((error: unknown) => {
            setText(text);
            showErrorToast(error);
        });
    };
    const inputProps = getMessageInputProps(submitText);

    return (
        <Column gap={8}>
            {isTooLong && (
                <Banner
                    tone='danger'
                    text={describeIssue(formatter, {
                        code: 'too_long',
                        params: { max: MAX_MESSAGE_LENGTH },
                    })}
                />
            )}
            <Row style={styles.row}>
                {attachAction && (
                    <IconButton
                        {...attachAction}
                        isPlain
                        icon='attach'
                        style={styles.attachButton}
                    />
                )}
                <Column isFlexible>
                    <TextBox
                        {...inputProps}
                        label={t('chat.writeMessage')}
                        placeholder={t('chat.writeMessage')}
                        value={text}
                        onChangeText={setText}
                        isInvalid={isTooLong}
                        style={styles.input}
                    />
                </Column>
                <IconButton
                    isPlain
                    icon='send'
                    color='onFill'
                    label={t('chat.send')}
                    onPress={submitText}
                    style={styles.sendButton}
                />
            </Row>
        </Column>
    );
}
