import { isEarly } from '@marva/domain/medications/daily-doses';
import {
    getEffectiveState,
    listActiveMarks,
    listGivenMarks,
} from '@marva/domain/medications/marks';
import { Fragment, type ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Pill } from '../../components/ui/Pill';
import { useMemberNames } from '../../features/circles/queries';
import { formatMarkAuthor } from '../../features/medications/format';
import type { Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useNow } from '../../stores/clock-store';
import type { Tone } from '../../styles/theme';
import { DOSE_STATE_APPEARANCES } from './dose-appearances';

export function openDose({ date, id }: Dose): void {
    openScreen('Dose', { date, id });
}

export function useDoseTone(dose: Dose): Tone {
    const now = useNow();
    const state = getEffectiveState(dose);
    if (listGivenMarks(dose).length > 1) return 'danger';
    return state === 'pending' && isEarly(dose, now)
        ? 'neutral'
        : DOSE_STATE_APPEARANCES[state].tone;
}

export function DosePill({ dose }: { dose: Dose }): ReactNode {
    const { t, formatTime } = useFormatter();
    const tone = useDoseTone(dose);
    const state = getEffectiveState(dose);
    const givenCount = listGivenMarks(dose).length;
    if (givenCount > 1)
        return (
            <Pill
                tone={tone}
                icon='warning-outline'
                label={t('medications.dose.givenRepeatedly', { givenCount })}
            />
        );
    return (
        <Pill
            tone={tone}
            icon={DOSE_STATE_APPEARANCES[state].icon}
            label={
                state === 'pending'
                    ? formatTime(dose.scheduledAt)
                    : t(`medications.states.${state}`)
            }
        />
    );
}

/** Who marked the dose and when, one line per mark. */
export function MarkLines({ dose }: { dose: Dose }): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts } = formatter;
    const getMemberName = useMemberNames();
    const marks = listActiveMarks(dose);
    return marks.map((mark) => (
        <Fragment key={mark.id}>
            <AppText variant='caption'>
                {joinParts(
                    marks.length > 1 && t(`medications.states.${mark.state}`),
                    formatMarkAuthor(
                        formatter,
                        dose,
                        mark,
                        getMemberName(mark.actedBy),
                    ),
                    mark.doseText !== dose.doseText && mark.doseText,
                )}
            </AppText>
            {mark.note ? (
                <AppText variant='caption' numberOfLines={2} isUserText>
                    {mark.note}
                </AppText>
            ) : null}
        </Fragment>
    ));
}
