import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsStackedLayout } from '../../styles/use-layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Choice<Value> {
    value: Value;
    label: string;
    icon?: IconName;
    /** Replaces an abbreviated `label` for screen readers. */
    accessibilityLabel?: string;
}

export interface ChoiceGroupProps<Value> {
    /** Read by screen readers. */
    label: string;
    choices: readonly Choice<Value>[];
    selectedValues: readonly Value[];
    onSelect(value: Value): unknown;
    isMultiple?: boolean;
    /** Lays the choices out as equal tiles with the icon above. Default, and with enlarged text: wrapping chips. */
    columnCount?: number;
}

const CELL_PADDING = 4;

const useStyles = createThemedStyles(({ palette, tones }) => ({
    group: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
    cell: { padding: CELL_PADDING, maxWidth: '100%' },
    growingCell: { flexGrow: 1 },
    chip: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: RADIUS.control,
        borderWidth: OUTLINE_WIDTH,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    tile: {
        flexDirection: 'column',
        gap: 4,
        minHeight: 48,
        paddingHorizontal: 2,
    },
    selected: {
        borderColor: tones.brand.color,
        backgroundColor: tones.brand.container,
    },
}));

export function ChoiceGroup<Value>({
    label,
    choices,
    selectedValues,
    onSelect,
    isMultiple,
    columnCount: preferredColumnCount,
}: ChoiceGroupProps<Value>): ReactNode {
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const columnCount = isStacked ? undefined : preferredColumnCount;
    return (
        <View
            role={isMultiple ? 'group' : 'radiogroup'}
            aria-label={label}
            style={styles.group}
        >
            {choices.map((choice) => {
                const isSelected = selectedValues.includes(choice.value);
                const color = isSelected ? 'brand' : 'secondary';
                return (
                    <View
                        key={String(choice.value)}
                        style={[
                            styles.cell,
                            isStacked && styles.growingCell,
                            columnCount
                                ? {
                                      width: `${Math.floor(10000 / columnCount) / 100}%`,
                                  }
                                : null,
                        ]}
                    >
                        <Touchable
                            role={isMultiple ? 'checkbox' : 'radio'}
                            aria-checked={isSelected}
                            aria-label={
                                choice.accessibilityLabel ?? choice.label
                            }
                            onPress={() => onSelect(choice.value)}
                            style={[
                                styles.chip,
                                columnCount ? styles.tile : null,
                                isSelected && styles.selected,
                            ]}
                        >
                            {choice.icon && (
                                <Icon name={choice.icon} color={color} />
                            )}
                            <AppText
                                variant={
                                    (columnCount ?? 0) > 2 ? 'small' : 'label'
                                }
                                color={color}
                                isCentered
                                isUserText
                            >
                                {choice.label}
                            </AppText>
                        </Touchable>
                    </View>
                );
            })}
        </View>
    );
}
