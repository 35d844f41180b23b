import { addExpense, attachReceipt } from '@marva/domain/expenses/mutations';
import { addDays } from '@marva/domain/time/local-date';
import { writeReceiptFile } from '@marva/server/modules/expenses/receipt-files';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Demo } from './demo';

/** Day offset, payer, category, amount, note, and whether there is a receipt. */
const EXPENSES = [
    [0, 'family', 'transport', 160, 'Taxi to the clinic', false],
    [-2, 'admin', 'medical', 604.9, 'Pharmacy', true],
    [-4, 'family', 'equipment', 520, 'Walker', true],
    [-5, 'admin', 'home', 312.4, 'Groceries', false],
    [-11, 'admin', 'medical', 350, 'Physiotherapy at home', false],
    [-16, 'family', 'home', 780, 'Grab bars for the shower', true],
    [-23, 'family', 'transport', 145, 'Taxi to the hospital', false],
    [-31, 'admin', 'medical', 588.3, 'Pharmacy', false],
    [-38, 'admin', 'caregiver', 276, 'Health insurance', false],
    [-47, 'family', 'other', 90, 'Emergency button', false],
    [-56, 'admin', 'equipment', 1250, 'Pressure-relief mattress', false],
] as const;

function drawReceipt(
    title: string,
    date: string,
    amount: number,
): Promise<Buffer> {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="900" font-family="monospace" font-size="28" text-anchor="middle">
        <rect width="600" height="900" fill="#8a7a66"/>
        <rect x="50" y="50" width="500" height="800" fill="#fffdf7"/>
        <text x="300" y="170" font-weight="bold">${title}</text>
        <text x="300" y="230">${date.split('-').reverse().join('/')}</text>
        <path d="M90 320H510M90 560H510" stroke="#333" stroke-width="3" stroke-dasharray="10"/>
        <text x="300" y="410">TOTAL ILS</text>
        <text x="300" y="490" font-size="64" font-weight="bold">${amount.toFixed(2)}</text>
        <text x="300" y="720">Sample receipt</text>
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function seedExpenses(demo: Demo): Promise<void> {
    for (const [
        dayOffset,
        role,
        category,
        amount,
        note,
        hasReceipt,
    ] of EXPENSES) {
        const id = randomUUID();
        const date = addDays(demo.today, dayOffset);
        await demo.submitMutation(
            role,
            addExpense,
            { id, amount, category, date, note, payerId: demo.userIds[role] },
            dayOffset < 0 ? demo.getInstant(dayOffset, '17:20') : demo.now,
        );
        if (!hasReceipt) continue;
        const receiptPath = await writeReceiptFile(
            demo.context,
            id,
            await drawReceipt(note, date, amount),
        );
        await demo.submitMutation(role, attachReceipt, { id, receiptPath });
    }
}
