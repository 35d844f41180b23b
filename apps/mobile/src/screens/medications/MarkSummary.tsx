import { findQuickUndoMark } from '@marva/domain/medications/marks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { PendingPill } from '../../components/ui/Pill';
import { Row, StackableRow } from '../../components/ui/Stack';
import { useCurrentMember } from '../../features/circles/queries';
import { undoMark } from '../../features/medications/mutations';
import type { Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useNow } from '../../stores/clock-store';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsStackedLayout } from '../../styles/use-layout';
import { MarkLines } from './DoseParts';
import type { ConfirmTap } from './use-shift-guard';

const useStyles = createThemedStyles(({ tones }) => ({
    summary: {
        borderRadius: RADIUS.control,
        backgroundColor: tones.neutral.container,
    },
    content: {
        minHeight: MIN_TOUCH_SIZE,
        paddingVertical: 3,
        alignContent: 'center',
    },
    undo: { maxWidth: '46%', paddingHorizontal: 12, paddingVertical: 0 },
    pending: { marginVertical: -4 },
    markLines: { flexShrink: 1, paddingStart: 12 },
}));

/** Replaces `MarkButtons`. No control takes the position of Given, so a second tap there does nothing. */
export function MarkSummary({
    dose,
    confirmTap,
}: {
    dose: Dose;
    confirmTap: ConfirmTap;
}): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const mark = findQuickUndoMark(dose, useCurrentMember().id, useNow());
    return (
        <StackableRow
            gap={0}
            role='group'
            aria-label={dose.name}
            style={styles.summary}
        >
            <Row gap={0} isFlexible isWrapping style={styles.content}>
                <View style={styles.markLines}>
                    <MarkLines dose={dose} />
                </View>
                {dose.isPending && (
                    <View style={styles.pending}>
                        <PendingPill />
                    </View>
                )}
            </Row>
            {mark && (
                <Button
                    variant='text'
                    label={t('medications.dose.undoMark')}
                    style={!isStacked && styles.undo}
                    accessibilityHint={dose.name}
                    onPress={async () => {
                        if (await confirmTap('undo', [dose]))
                            await undoMark(dose, mark);
                    }}
                />
            )}
        </StackableRow>
    );
}
