import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsStackedLayout } from '../../styles/use-layout';
import { AppText } from './AppText';
import type { Choice } from './ChoiceGroup';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
    choices: readonly Choice<Value>[];
    value: Value;
    onChange(value: Value): void;
}

const useStyles = createThemedStyles(({ palette }) => ({
    track: {
        flexDirection: 'row',
        borderRadius: RADIUS.control,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.divider,
    },
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        padding: 3,
    },
    wrappingTrack: { flexWrap: 'wrap' },
    equalSegment: { flexBasis: 0 },
    segmentContent: {
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: RADIUS.control - 3,
    },
    selectedContent: { backgroundColor: palette.card, boxShadow: CARD_SHADOW },
}));

/** Switches between the views of one screen. */
export function SegmentedControl<Value>({
    choices,
    value,
    onChange,
}: SegmentedControlProps<Value>): ReactNode {
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    return (
        <View
            role='tablist'
            style={[styles.track, isStacked && styles.wrappingTrack]}
        >
            {choices.map((choice) => {
                const isSelected = choice.value === value;
                return (
                    <Touchable
                        key={String(choice.value)}
                        role='tab'
                        aria-selected={isSelected}
                        onPress={() => onChange(choice.value)}
                        style={[
                            styles.segment,
                            choices.length === 2 &&
                                !isStacked &&
                                styles.equalSegment,
                        ]}
                    >
                        <View
                            style={[
                                styles.segmentContent,
                                isSelected && styles.selectedContent,
                            ]}
                        >
                            <AppText
                                variant='label'
                                color={isSelected ? 'brand' : 'secondary'}
                                isCentered
                            >
                                {choice.label}
                            </AppText>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
