import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';
import type { Action } from '../../stores/feedback-store';
import { useAppTheme, type Tone } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';

interface MessageCardProps {
    /** Without an icon, the card shows a spinner. */
    icon?: IconName;
    tone?: Tone;
    title: string;
    message?: string;
    /** The first is the main action. */
    actions?: (Action | false | undefined)[];
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', paddingVertical: 24, paddingHorizontal: 20 },
    content: { width: '100%', maxWidth: 360 },
});

/** The one card for empty, loading and error states. */
export function MessageCard({
    icon,
    tone,
    title,
    message,
    actions = [],
}: MessageCardProps): ReactNode {
    const { tones } = useAppTheme();
    const availableActions = actions.filter((action) => !!action);
    return (
        <Card style={styles.card}>
            {icon ? (
                <IconTile icon={icon} tone={tone} size={56} />
            ) : (
                <ActivityIndicator
                    aria-label={title}
                    color={tones.brand.color}
                />
            )}
            <Column gap={4} style={styles.content}>
                <AppText variant='title' isCentered>
                    {title}
                </AppText>
                {message ? (
                    <AppText color='secondary' isCentered>
                        {message}
                    </AppText>
                ) : null}
            </Column>
            {availableActions.length > 0 && (
                <Column gap={8} style={styles.content}>
                    {availableActions.map((action, index) => (
                        <Button
                            key={action.label}
                            {...action}
                            variant={index === 0 ? 'filled' : 'outline'}
                            isCompact
                        />
                    ))}
                </Column>
            )}
        </Card>
    );
}

export function LoadingCard(): ReactNode {
    return <MessageCard title={useFormatter().t('common.loading')} />;
}

export function ErrorCard({
    error,
    onRetry,
}: {
    error: unknown;
    onRetry(): unknown;
}): ReactNode {
    const formatter = useFormatter();
    return (
        <MessageCard
            icon='cloud-offline-outline'
            tone='neutral'
            title={formatter.t('common.loadFailed')}
            message={describeError(formatter, error)}
            actions={[{ label: formatter.t('common.retry'), onPress: onRetry }]}
        />
    );
}
