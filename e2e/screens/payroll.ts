import {
    buildDecemberShiftInputs,
    buildShiftInput,
} from '@marva/domain/testing/payroll-fixtures';
import {
    createApprovedShifts,
    createCaregiver,
    createFinalPayslip,
    postRecord,
} from '@marva/server/testing/payroll-api';
import {
    HOURLY_CAREGIVER_ID,
    LIVE_IN_CAREGIVER_ID,
} from '../../dev/demo/payroll';

const LIVE_IN_PATH = `/caregivers/${LIVE_IN_CAREGIVER_ID}`;
const HOURLY_PATH = `/caregivers/${HOURLY_CAREGIVER_ID}`;

const createHourlyCaregiver = ({ circle }) =>
    createCaregiver(circle, { id: HOURLY_CAREGIVER_ID });
const createMinimalCaregiver = ({ circle }) =>
    createCaregiver(circle, {
        id: LIVE_IN_CAREGIVER_ID,
        payType: 'monthly',
        baseRate: 6400,
        leaveDaysPerYear: null,
        employeeDeductPct: 0,
        employerSsPct: null,
    });

export const screens = [
    { name: 'caregivers', path: '/caregivers' },
    { name: 'caregivers-empty', path: '/caregivers', isEmpty: true },
    {
        name: 'caregivers-long',
        path: '/caregivers',
        isEmpty: true,
        async setUp({ circle }) {
            await createCaregiver(circle, {
                name: 'Maria Concepcion Dela Cruz Villanueva',
                userId: null,
                insuranceExpiryDate: '2027-01-01',
            });
            await createCaregiver(circle, {
                name: 'Anita Rai',
                userId: null,
                active: false,
            });
        },
    },
    { name: 'caregiver-new', path: '/caregivers/new' },
    {
        name: 'caregiver-options',
        path: `${LIVE_IN_PATH}/edit`,
        async interact({ page, t }) {
            await page
                .getByRole('switch', { name: t('payroll.form.hasHolidayRate') })
                .click();
            await page
                .getByRole('button', {
                    name: t('payroll.sections.contributions'),
                })
                .click();
        },
    },
    {
        name: 'caregiver-documents',
        path: `${LIVE_IN_PATH}/edit?section=documents`,
    },
    { name: 'caregiver-account', path: `${LIVE_IN_PATH}/edit?section=account` },
    { name: 'checklist', path: `${LIVE_IN_PATH}/checklist` },
    { name: 'checklist-local', path: `${HOURLY_PATH}/checklist` },
    { name: 'hours-review', path: LIVE_IN_PATH },
    {
        name: 'hours-empty',
        path: '/hours?month=2026-09',
    },
    {
        name: 'hours-running',
        path: '/hours',
        role: 'caregiver',
        isEmpty: true,
        setUp: createHourlyCaregiver,
        async interact({ page, t }) {
            await page
                .getByRole('button', { name: t('payroll.hours.startShift') })
                .click();
            await page.getByTestId('shift-row').waitFor();
        },
    },
    {
        name: 'hours-unlinked',
        path: '/hours',
        role: 'caregiver',
        isEmpty: true,
    },
    { name: 'shift-new', path: '/hours/new', role: 'caregiver' },
    {
        name: 'shift-edit',
        path: LIVE_IN_PATH,
        interact: ({ page }) =>
            page.getByTestId('shift-row').getByRole('button').first().click(),
    },
    {
        name: 'shift-approved',
        path: `${HOURLY_PATH}?month=2026-12`,
        interact: ({ page }) =>
            page.getByTestId('shift-row').getByRole('button').first().click(),
    },
    {
        name: 'shift-conflict',
        path: '/hours',
        role: 'caregiver',
        isEmpty: true,
        async setUp({ circle }) {
            await postRecord(
                circle.caregiver,
                '/shifts',
                buildShiftInput(
                    await createHourlyCaregiver({ circle }),
                    '2027-01-04 08:00',
                    '2027-01-04 16:00',
                ),
            );
        },
        async interact({ page, t, circle }) {
            await page.getByTestId('shift-row').getByRole('button').click();
            await page
                .getByRole('radio', { name: t('payroll.kinds.holiday') })
                .click();
            const [{ id }] = await circle.admin.listItems('/shifts');
            await circle.admin.sendCircleRequest('PATCH', `/shifts/${id}`, {
                kind: 'restDay',
            });
            await page
                .getByTestId('shift-row')
                .getByText(t('payroll.kinds.restDay'))
                .waitFor({ state: 'attached' });
            await page
                .getByRole('button', { name: t('payroll.shift.save') })
                .click();
            await page.getByRole('alert').waitFor();
        },
    },
    { name: 'leave', path: `${LIVE_IN_PATH}?tab=leave` },
    {
        name: 'leave-overdrawn',
        path: `${HOURLY_PATH}?tab=leave`,
        isEmpty: true,
        async setUp({ circle }) {
            await createApprovedShifts(circle, [
                buildShiftInput(
                    await createHourlyCaregiver({ circle }),
                    '2026-12-20 00:00',
                    '2027-01-06 00:00',
                    'leave',
                ),
            ]);
        },
    },
    {
        name: 'leave-unset',
        path: '/hours?tab=leave',
        role: 'caregiver',
        isEmpty: true,
        setUp: createMinimalCaregiver,
    },
    { name: 'leave-own', path: '/hours?tab=leave', role: 'caregiver' },
    { name: 'leave-prior', path: `${LIVE_IN_PATH}/edit?section=leave` },
    { name: 'leave-new', path: '/hours/new?kind=leave', role: 'caregiver' },
    { name: 'payslips', path: `${LIVE_IN_PATH}?tab=payslips` },
    {
        name: 'payslips-empty',
        path: `${HOURLY_PATH}?tab=payslips`,
        isEmpty: true,
        setUp: createHourlyCaregiver,
    },
    {
        name: 'payslip-hourly',
        path: `${HOURLY_PATH}/payroll`,
        isEmpty: true,
        async setUp({ circle }) {
            const caregiverId = await createHourlyCaregiver({ circle });
            await createApprovedShifts(
                circle,
                buildDecemberShiftInputs(caregiverId),
            );
            await postRecord(
                circle.caregiver,
                '/shifts',
                buildShiftInput(
                    caregiverId,
                    '2026-12-30 08:00',
                    '2026-12-30 16:00',
                ),
            );
        },
    },
    {
        name: 'payslip-incomplete',
        path: `${LIVE_IN_PATH}/payroll`,
        isEmpty: true,
        setUp: createMinimalCaregiver,
    },
    { name: 'payslip-monthly', path: `${LIVE_IN_PATH}/payroll` },
    { name: 'payslip-final', path: `${LIVE_IN_PATH}/payroll?month=2026-11` },
    {
        name: 'payslip-finalize',
        path: `${LIVE_IN_PATH}/payroll`,
        isEmpty: true,
        setUp: ({ circle }) =>
            createCaregiver(circle, {
                id: LIVE_IN_CAREGIVER_ID,
                payType: 'monthly',
                baseRate: 6400,
            }),
        async interact({ page, t }) {
            for (const key of ['save', 'finalize'])
                await page
                    .getByRole('button', { name: t(`payroll.payslip.${key}`) })
                    .click();
        },
    },
    {
        name: 'payslip-changed',
        path: async (member) =>
            `/payslips/${(await member.listItems('/payslips'))[0].id}`,
        isEmpty: true,
        async setUp({ circle }) {
            const caregiverId = await createHourlyCaregiver({ circle });
            const [first, second] = buildDecemberShiftInputs(caregiverId);
            await createApprovedShifts(circle, [first]);
            await createFinalPayslip(circle, caregiverId, '2026-12');
            await createApprovedShifts(circle, [second]);
        },
    },
    {
        name: 'payslip-correction',
        path: `${HOURLY_PATH}/payroll?month=2026-12`,
        isEmpty: true,
        async setUp({ circle }) {
            const caregiverId = await createHourlyCaregiver({ circle });
            await createApprovedShifts(
                circle,
                buildDecemberShiftInputs(caregiverId).slice(0, 3),
            );
            await createFinalPayslip(circle, caregiverId, '2026-12', [
                { label: 'Bus pass', amount: 225, kind: 'addition' },
            ]);
            await circle.admin.sendCircleRequest(
                'PATCH',
                `/caregivers/${caregiverId}`,
                { baseRate: 42 },
            );
        },
        async interact({ page, t }) {
            await page
                .getByRole('button', { name: t('payroll.payslip.correct') })
                .click();
            await page.getByRole('switch').waitFor();
        },
    },
    {
        name: 'payslip-share',
        path: `${HOURLY_PATH}/payroll?month=2026-11`,
        interact: ({ page, t }) =>
            page
                .getByRole('button', { name: t('payroll.payslip.share') })
                .click(),
    },
    {
        name: 'adjustment',
        path: `${LIVE_IN_PATH}/payroll/adjustment?month=2026-12`,
    },
    { name: 'base-pay', path: `${LIVE_IN_PATH}/payroll/base?month=2026-12` },
];
