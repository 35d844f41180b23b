import { groupBy } from '@marva/domain/collections';
import { findLastGivenDose } from '@marva/domain/medications/daily-doses';
import type { Instant } from '@marva/domain/time/zoned-time';
import { Fragment, useState, type ReactNode } from 'react';
import { Divider } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Touchable } from '../../components/ui/Touchable';
import { useMemberNames } from '../../features/circles/queries';
import { formatMarkAuthor } from '../../features/medications/format';
import type { Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { DoseRow } from './DoseRow';

/** One expandable line for the given `doses` of one time, with the last mark of each author. */
export function CollapsedDoses({
    doses,
    scheduledAt,
}: {
    doses: Dose[];
    scheduledAt: Instant;
}): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts, formatTime } = formatter;
    const getMemberName = useMemberNames();
    const [isExpanded, setIsExpanded] = useState(false);
    const authors = [...groupBy(doses, ({ actedBy }) => actedBy).values()]
        .flatMap((group) => findLastGivenDose(group) ?? [])
        .map(({ dose, mark }) =>
            formatMarkAuthor(
                formatter,
                dose,
                mark,
                getMemberName(mark.actedBy),
            ),
        );
    return (
        <>
            <Touchable
                aria-expanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
            >
                <ListRow
                    icon={useIsNarrowLayout() ? undefined : 'checkmark-done'}
                    tone='success'
                    title={joinParts(
                        formatTime(scheduledAt),
                        t('medications.batch.progress', {
                            count: doses.length,
                            totalCount: doses.length,
                        }),
                    )}
                    subtitle={joinParts(...authors)}
                    trailing={
                        <Icon
                            name={isExpanded ? 'chevron-up' : 'chevron-down'}
                            size={18}
                        />
                    }
                />
            </Touchable>
            {isExpanded &&
                doses.map((dose) => (
                    <Fragment key={dose.id}>
                        <Divider />
                        <DoseRow dose={dose} />
                    </Fragment>
                ))}
        </>
    );
}
