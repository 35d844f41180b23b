import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CARD_PADDING, ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import type { PayslipRow } from '../../features/payroll/payslip-rows';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { useIsStackedLayout } from '../../styles/use-layout';

interface FigureListProps {
    rows: PayslipRow[];
    /** Returns the press handler of an editable row. */
    getEditHandler?(row: PayslipRow): (() => void) | undefined;
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 8,
    },
    stackedRow: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
    value: { justifyContent: 'flex-end' },
});

/** A card of labelled figures, each with its arithmetic. */
export function FigureList({
    rows,
    getEditHandler,
}: FigureListProps): ReactNode {
    const isStacked = useIsStackedLayout();
    return (
        <ListCard>
            {rows.map((row) => {
                const onPress = getEditHandler?.(row);
                const Container = onPress ? Touchable : View;
                return (
                    <Container
                        key={row.name}
                        testID={`figure-${row.name}`}
                        style={[styles.row, isStacked && styles.stackedRow]}
                        {...(onPress && { onPress })}
                    >
                        <Column gap={0} isFlexible={!isStacked}>
                            <AppText
                                variant={row.isTotal ? 'section' : 'body'}
                                isUserText
                            >
                                {row.label}
                            </AppText>
                            {row.detail ? (
                                <AppText variant='caption'>
                                    {row.detail}
                                </AppText>
                            ) : null}
                        </Column>
                        <Row style={styles.value}>
                            {onPress && (
                                <Icon
                                    name='create-outline'
                                    size={16}
                                    color='brand'
                                />
                            )}
                            <AppText
                                variant={row.isTotal ? 'section' : 'body'}
                                color={row.isOverdrawn ? 'danger' : 'text'}
                            >
                                {row.value}
                            </AppText>
                        </Row>
                    </Container>
                );
            })}
        </ListCard>
    );
}
