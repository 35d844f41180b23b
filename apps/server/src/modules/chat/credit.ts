import type { ChatCredit, Purchase } from '@marva/domain/chat/credit';
import { createConflictError, DomainError } from '@marva/domain/errors';
import type { Instant } from '@marva/domain/time/zoned-time';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { loadUser } from '../auth/users';

declare module '../../db/tables' {
    interface Tables {
        chat_credits: {
            user_id: string;
            sessions_left: number;
            last_purchase_id: string | null;
        };
        purchases: {
            id: string;
            product_id: string;
            user_id: string | null;
            recorded_at: Instant;
        };
    }
}

export async function loadCredit(
    db: Database,
    userId: string,
): Promise<ChatCredit> {
    const credit = await db
        .selectFrom('chat_credits')
        .select([
            'sessions_left as sessionsLeft',
            'last_purchase_id as lastPurchaseId',
        ])
        .where('user_id', '=', userId)
        .executeTakeFirst();
    return { userId, sessionsLeft: 0, lastPurchaseId: null, ...credit };
}

export async function addCredit(
    db: Database,
    userId: string,
    count: number,
    purchaseId?: string,
): Promise<void> {
    await db
        .insertInto('chat_credits')
        .values({
            user_id: userId,
            sessions_left: count,
            last_purchase_id: purchaseId,
        })
        .onConflict((conflict) =>
            conflict.column('user_id').doUpdateSet({
                sessions_left: sql`chat_credits.sessions_left + excluded.sessions_left`,
                last_purchase_id: purchaseId,
            }),
        )
        .execute();
}

/** Decrements the credit of `userId`, or throws `no_credit`. */
export async function consumeCredit(
    db: Database,
    userId: string,
): Promise<void> {
    const { numUpdatedRows } = await db
        .updateTable('chat_credits')
        .set({ sessions_left: sql`sessions_left - 1` })
        .where('user_id', '=', userId)
        .where('sessions_left', '>', 0)
        .executeTakeFirst();
    if (!numUpdatedRows)
        throw new DomainError(402, 'no_credit', 'sessionsLeft is 0');
}

/** Credits a verified `purchase` once. A repeat by its buyer changes nothing; any other user is refused. */
export async function recordPurchase(
    { db, clock, purchaseVerifier }: ServerContext,
    userId: string,
    purchase: Purchase,
): Promise<void> {
    if (!(await purchaseVerifier.verifyPurchase(purchase))) {
        throw new DomainError(
            402,
            'purchase_not_confirmed',
            'the store did not confirm purchaseId for productId',
        );
    }
    const { purchaseId, productId } = purchase;
    await db.transaction().execute(async (transaction) => {
        await loadUser(transaction, userId);
        const { numInsertedOrUpdatedRows } = await transaction
            .insertInto('purchases')
            .values({
                id: purchaseId,
                product_id: productId,
                user_id: userId,
                recorded_at: clock.getNow(),
            })
            .onConflict((conflict) => conflict.doNothing())
            .executeTakeFirst();
        if (numInsertedOrUpdatedRows)
            return addCredit(transaction, userId, 1, purchaseId);

        const { buyerId } = await transaction
            .selectFrom('purchases')
            .select('user_id as buyerId')
            .where('id', '=', purchaseId)
            .executeTakeFirstOrThrow();
        if (buyerId !== userId) {
            throw createConflictError(
                'purchase_already_used',
                'purchaseId was credited to another account',
            );
        }
    });
}
