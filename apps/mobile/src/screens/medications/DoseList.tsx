import { groupBy } from '@marva/domain/collections';
import { isDue } from '@marva/domain/medications/dose-warnings';
import { listActiveMarks } from '@marva/domain/medications/marks';
import type { Instant } from '@marva/domain/time/zoned-time';
import { useFocusEffect } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { ListCard } from '../../components/ui/Card';
import { usePermission } from '../../features/circles/queries';
import { useDoseContext, type Dose } from '../../features/medications/queries';
import { subscribeToForeground } from '../../lib/app-activity';
import { CollapsedDoses } from './CollapsedDoses';
import { DoseGroupHeader } from './DoseGroupHeader';
import { DoseRow } from './DoseRow';

/** A dose without a record is a new object in every listing. */
const MemoizedDoseRow = memo(DoseRow, isDeepEqual);

interface DoseCard {
    scheduledAt: Instant;
    isGroup: boolean;
    doses: Dose[];
}

/** Returns every id that `ids` has held since the screen came into view. */
function useAccumulatedIds(ids: string[]): string[] {
    const [accumulatedIds, setAccumulatedIds] = useState(ids);
    const newIds = ids.filter((id) => !accumulatedIds.includes(id));
    if (newIds.length > 0) setAccumulatedIds([...accumulatedIds, ...newIds]);
    useFocusEffect(
        useCallback(() => {
            const resetIds = (): void => setAccumulatedIds([]);
            const unsubscribe = subscribeToForeground(resetIds);
            return () => {
                unsubscribe();
                resetIds();
            };
        }, []),
    );
    return accumulatedIds;
}

/** A time with several of `footerIds` gets a card of its own; consecutive other times share one. */
function splitIntoCards(doses: Dose[], footerIds: string[]): DoseCard[] {
    const cards: DoseCard[] = [];
    for (const [scheduledAt, group] of groupBy(
        doses,
        (dose) => dose.scheduledAt,
    )) {
        const isGroup =
            group.filter(({ id }) => footerIds.includes(id)).length > 1;
        const lastCard = cards.at(-1);
        if (lastCard && !lastCard.isGroup && !isGroup)
            lastCard.doses.push(...group);
        else cards.push({ scheduledAt, isGroup, doses: group });
    }
    return cards;
}

function isCollapsible(dose: Dose): boolean {
    return (
        dose.state === 'given' &&
        dose.time !== null &&
        !dose.isPending &&
        !dose.note &&
        listActiveMarks(dose).length === 1
    );
}

/** A marked row neither collapses nor loses its footer while the screen is in view. Otherwise another dose's Given would move under the touch point. */
export function DoseList({
    doses,
    isReadOnly,
}: {
    doses: Dose[];
    isReadOnly?: boolean;
}): ReactNode {
    const context = useDoseContext();
    const canMark = usePermission('care.mark') && !isReadOnly;
    const dueIds = doses
        .filter((dose) => canMark && isDue(dose, context))
        .map(({ id }) => id);
    const footerIds = useAccumulatedIds(dueIds);
    const expandedIds = useAccumulatedIds(
        doses.filter((dose) => !isCollapsible(dose)).map(({ id }) => id),
    );
    return splitIntoCards(doses, footerIds).map(({ isGroup, ...card }) => (
        <ListCard key={card.scheduledAt}>
            {isGroup && <DoseGroupHeader {...card} />}
            {[...groupBy(card.doses, (dose) => dose.scheduledAt)].flatMap(
                ([scheduledAt, group]) =>
                    group.length > 1 &&
                    !group.some(({ id }) => expandedIds.includes(id)) ? (
                        <CollapsedDoses
                            key={scheduledAt}
                            doses={group}
                            scheduledAt={scheduledAt}
                        />
                    ) : (
                        group.map((dose) => (
                            <MemoizedDoseRow
                                key={dose.id}
                                dose={dose}
                                hasFooter={(dose.actedAt
                                    ? footerIds
                                    : dueIds
                                ).includes(dose.id)}
                                isInGroup={isGroup}
                            />
                        ))
                    ),
            )}
        </ListCard>
    ));
}
