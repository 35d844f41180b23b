import { sortBy } from '@marva/domain/collections';
import type { Expense } from '@marva/domain/expenses/records';
import {
    getMonth,
    type LocalDate,
    type LocalMonth,
} from '@marva/domain/time/local-date';
import { useMemo } from 'react';
import { getServices } from '../../services';
import { useSessionStore } from '../../stores/session-store';
import {
    useRecordHistory,
    useRecords,
    type HistoryStatus,
    type ViewRecord,
} from '../sync/queries';
import {
    usePendingReceiptStore,
    type PendingReceipt,
} from './pending-receipts';

export type ExpenseView = ViewRecord<'expense'>;

interface ReceiptSource {
    uri: string;
    headers?: Record<string, string>;
}

/** The expenses from `from` to `to`, newest first. They are incomplete while `history` is loading or has failed. */
export function useExpenses(
    from: LocalDate,
    to: LocalDate,
): { expenses: ExpenseView[]; history: HistoryStatus } {
    const history = useRecordHistory('expense', { from, to });
    const records = useRecords('expense');
    const expenses = useMemo(
        () =>
            sortBy(
                records.filter(({ date }) => date >= from && date <= to),
                ({ date, createdAt, id }) => date + createdAt + id,
                'desc',
            ),
        [records, from, to],
    );
    return { expenses, history };
}

/** The month of `today`, or of the latest expense if that is later. */
export function useLastExpenseMonth(today: LocalDate): LocalMonth {
    return getMonth(
        useRecords('expense').reduce(
            (latest, { date }) => (date > latest ? date : latest),
            today,
        ),
    );
}

export function usePendingReceipt(
    expenseId: string | undefined,
): PendingReceipt | undefined {
    return usePendingReceiptStore(({ receipts }) =>
        receipts.findLast((receipt) => receipt.expenseId === expenseId),
    );
}

export function getReceiptApiPath(circleId: string, expenseId: string): string {
    return `/v1/circles/${circleId}/expenses/${expenseId}/receipt`;
}

/** The image source of the receipt of `expense`: its pending photo, or else the server's file. */
export function useReceiptSource(
    expense: Expense | undefined,
): ReceiptSource | null {
    const { id = '', circleId = '', receiptPath } = expense ?? {};
    const token = useSessionStore((state) => state.token);
    const pendingUri = usePendingReceipt(id)?.uri;
    // expo-image downloads again whenever the source's identity changes.
    return useMemo(() => {
        if (pendingUri) return { uri: pendingUri };
        if (!receiptPath) return null;
        return {
            // The query gives a replaced receipt another key in the image cache.
            uri: `${getServices().apiUrl}${getReceiptApiPath(circleId, id)}?file=${receiptPath}`,
            headers: { Authorization: `Bearer ${token}` },
        };
    }, [pendingUri, receiptPath, circleId, id, token]);
}
