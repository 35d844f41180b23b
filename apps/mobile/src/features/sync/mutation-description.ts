import type { Mutation } from '@marva/domain/sync/mutation';
import type { RecordOf, RecordType } from '@marva/domain/sync/records';
import { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';
import { selectView } from '../../sync/optimistic-view';
import { useSyncState, type QueuedMutation } from './queries';

export interface MutationSummary {
    /** What the write is, such as "New reading". */
    title: string;
    /** Everything that the user typed, one line each; empty lines are left out. */
    lines: (string | null | undefined | false)[];
}

export interface DescriptionContext {
    formatter: Formatter;
    /** Looks in the mutation's circle, recently deleted records included. */
    findRecord<Type extends RecordType>(
        type: Type,
        id: string | null | undefined,
    ): RecordOf<Type> | undefined;
}

export type Summarizer<Input> = (
    input: Partial<Input>,
    context: DescriptionContext,
) => MutationSummary;

/** Puts a queued mutation into words for the "Not saved" list. */
export interface MutationDescription {
    name: string;
    summarizeInput(input: object, context: DescriptionContext): MutationSummary;
}

export function describeMutation<Input extends object>(
    mutation: Mutation<Input>,
    summarizeInput: (
        input: Input,
        context: DescriptionContext,
    ) => MutationSummary,
): MutationDescription {
    return { name: mutation.name, summarizeInput };
}

export function useMutationSummary(
    entry: QueuedMutation,
    descriptions: readonly MutationDescription[],
): MutationSummary & { caption: string } {
    const { locale, timezone, today } = useFormatter();
    const view = useSyncState((state) => selectView(state, entry.circleId));
    const findRecord: DescriptionContext['findRecord'] = (type, id) =>
        (view[type]?.get(id ?? '')?.record ?? undefined) as
            RecordOf<typeof type> | undefined;
    const circle = findRecord('circle', entry.circleId);
    const formatter = new Formatter(
        locale,
        circle?.timezone ?? timezone,
        today,
    );
    const summary = descriptions
        .find(({ name }) => name === entry.name)
        ?.summarizeInput(entry.input, { formatter, findRecord });
    return {
        title: formatter.t('sync.unknownChange'),
        lines: [],
        ...summary,
        caption: formatter.joinParts(
            circle?.patientName,
            formatter.t('sync.enteredAt', {
                time: formatter.formatInlineTimestamp(entry.queuedAt),
            }),
        ),
    };
}
