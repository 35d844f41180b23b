import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorName } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface PeriodStepperProps {
    title: string;
    previousLabel: string;
    nextLabel: string;
    /** An absent handler disables its arrow. */
    onPrevious?(): void;
    onNext?(): void;
    onTitlePress?(): void;
    color?: ColorName;
}

/** A period's name between two arrows. */
export function PeriodStepper({
    title,
    previousLabel,
    nextLabel,
    onPrevious,
    onNext,
    onTitlePress,
    color,
}: PeriodStepperProps): ReactNode {
    const Title = onTitlePress ? Touchable : View;
    return (
        <Row gap={0}>
            <IconButton
                isPlain
                icon='chevron-back'
                color={color}
                label={previousLabel}
                disabled={!onPrevious}
                onPress={onPrevious}
            />
            <Title
                {...(onTitlePress && { onPress: onTitlePress })}
                style={{
                    flex: 1,
                    minHeight: MIN_TOUCH_SIZE,
                    flexDirection: 'row',
                    alignItems: 'center',
                    justifyContent: 'center',
                    gap: 4,
                }}
            >
                <AppText
                    variant='section'
                    color={color}
                    aria-live='polite'
                    isCentered
                >
                    {title}
                </AppText>
                {onTitlePress && (
                    <Icon name='chevron-down' size={16} color={color} />
                )}
            </Title>
            <IconButton
                isPlain
                icon='chevron-forward'
                color={color}
                label={nextLabel}
                disabled={!onNext}
                onPress={onNext}
            />
        </Row>
    );
}
