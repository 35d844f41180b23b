import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { StackableRow } from '../../components/ui/Stack';
import { saveDoseMark } from '../../features/medications/mutations';
import type { Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useConfirmEarlyMark } from './use-confirm-early-mark';
import type { ConfirmTap } from './use-shift-guard';

interface MarkButtonsProps {
    dose: Dose;
    /** Given opens the form with the time of giving instead of recording the current time. */
    shouldAskTime?: boolean;
    isCompact?: boolean;
    /** Given is outlined, because the main action is elsewhere. */
    isSecondary?: boolean;
    /** Precedes a Given that opens no form. */
    confirmTap?: ConfirmTap;
}

export function MarkButtons({
    dose,
    shouldAskTime,
    isCompact,
    isSecondary,
    confirmTap,
}: MarkButtonsProps): ReactNode {
    const { t, joinParts, formatTimestamp } = useFormatter();
    const confirmEarlyMark = useConfirmEarlyMark(dose);
    return (
        <StackableRow
            role='group'
            aria-label={joinParts(dose.name, formatTimestamp(dose.scheduledAt))}
            style={{ alignItems: 'stretch' }}
        >
            {(['given', 'skipped'] as const).map((state) => (
                <Button
                    key={state}
                    label={t(`medications.states.${state}`)}
                    accessibilityHint={joinParts(dose.name, dose.doseText)}
                    {...(state === 'given' && {
                        icon: 'checkmark',
                        tone: 'brand',
                    })}
                    variant={
                        state === 'given' && !isSecondary ? 'filled' : 'outline'
                    }
                    isCompact={isCompact}
                    isFlexible
                    onPress={async () => {
                        if (!(await confirmEarlyMark())) return;
                        if (state === 'skipped' || shouldAskTime)
                            openScreen(
                                state === 'given' ? 'GiveDose' : 'SkipDose',
                                { date: dose.date, id: dose.id },
                            );
                        else if (
                            !confirmTap ||
                            (await confirmTap('give', [dose]))
                        )
                            await saveDoseMark(dose, { state });
                    }}
                />
            ))}
        </StackableRow>
    );
}
