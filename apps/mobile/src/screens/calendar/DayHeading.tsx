import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import type { CalendarDay } from '../../features/calendar/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ palette }) => ({
    heading: {
        paddingTop: 12,
        paddingBottom: 8,
        paddingHorizontal: 2,
        rowGap: 4,
        backgroundColor: palette.page,
    },
}));

export function DayHeading({
    day: { date, holidays },
}: {
    day: CalendarDay;
}): ReactNode {
    const { t, joinParts, getRelativeDayName, formatDateWithWeekday } =
        useFormatter();
    return (
        <Row isWrapping style={useStyles().heading}>
            <AppText variant='section' role='heading' aria-level={2}>
                {joinParts(
                    getRelativeDayName(date),
                    formatDateWithWeekday(date),
                )}
            </AppText>
            {holidays.map(({ name }) => (
                <Pill
                    key={name}
                    tone='warning'
                    icon='sparkles-outline'
                    label={t(`calendar.holidayNames.${name}`)}
                />
            ))}
        </Row>
    );
}
