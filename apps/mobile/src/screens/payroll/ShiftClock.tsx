import type { CaregiverProfile, Shift } from '@marva/domain/payroll/records';
import { countElapsedMinutes } from '@marva/domain/payroll/shift-time';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { BrandCard } from '../../components/ui/BrandCard';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import {
    formatDuration,
    formatShiftDates,
    formatShiftTimes,
} from '../../features/payroll/format';
import { endShiftNow, startShiftNow } from '../../features/payroll/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { useNow } from '../../stores/clock-store';

/** Starts and ends the current shift. */
export function ShiftClock({
    profile,
    runningShift,
}: {
    profile: CaregiverProfile;
    runningShift?: Shift;
}): ReactNode {
    const formatter = useFormatter();
    const { t, today, timezone, joinParts } = formatter;
    const now = useNow();
    return (
        <BrandCard testID='shift-clock'>
            <Row gap={12} isWrapping>
                <Column gap={0} style={{ flexGrow: 100, flexBasis: 130 }}>
                    <AppText variant='headline' color='onGradient'>
                        {t(
                            runningShift
                                ? 'payroll.states.running'
                                : 'payroll.hours.offShift',
                        )}
                    </AppText>
                    <AppText variant='caption' color='onGradient'>
                        {runningShift
                            ? joinParts(
                                  toLocalDate(runningShift.start, timezone) !==
                                      today &&
                                      formatShiftDates(formatter, runningShift),
                                  formatShiftTimes(formatter, runningShift),
                                  formatDuration(
                                      formatter,
                                      countElapsedMinutes({
                                          start: runningShift.start,
                                          end: now,
                                      }),
                                  ),
                              )
                            : formatter.formatDateWithWeekday(today)}
                    </AppText>
                </Column>
                <Button
                    variant='outline'
                    tone={runningShift ? 'danger' : 'brand'}
                    icon={runningShift ? 'stop' : 'play'}
                    label={t(
                        runningShift
                            ? 'payroll.hours.endShift'
                            : 'payroll.hours.startShift',
                    )}
                    onPress={() =>
                        runningShift
                            ? endShiftNow(runningShift.id)
                            : startShiftNow(profile.id)
                    }
                    style={{ borderWidth: 0, flexGrow: 1 }}
                />
            </Row>
        </BrandCard>
    );
}
