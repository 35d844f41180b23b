import { markDose } from '@marva/domain/medications/dose-mutations';
import { editShift } from '@marva/domain/payroll/shift-mutations';
import { buildDecemberShiftInputs } from '@marva/domain/testing/payroll-fixtures';
import { addMinutes } from '@marva/domain/time/zoned-time';
import { createMedication } from '@marva/server/testing/medications';
import {
    createApprovedShifts,
    createCaregiver,
} from '@marva/server/testing/payroll-api';
import { expect, test } from '../support/fixtures';

test('the question before "Mark all" closes when another member marks a dose', async ({
    openApp,
    circle,
}) => {
    const slot = await createMedication(circle.admin, { name: 'Aspirin' });
    await createMedication(circle.admin, { name: 'Metformin' });
    await createMedication(circle.admin, { name: 'Ramipril' });
    const page = await openApp(circle.family, '/today');
    await page.getByRole('button', { name: 'Mark all 3 as given' }).click();
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await circle.caregiver.submitMutation(markDose, {
        ...slot,
        state: 'given',
    });
    await expect(page.getByRole('alertdialog')).toBeHidden();
    const doses = await circle.admin.listItems('/dose-events');
    expect(doses.flatMap(({ marks }) => marks)).toHaveLength(1);
});

test('the shift sheet does not approve an edit that it does not show', async ({
    openApp,
    circle,
}) => {
    const caregiverId = await createCaregiver(circle);
    await createApprovedShifts(
        circle,
        buildDecemberShiftInputs(caregiverId).slice(0, 1),
    );
    const [{ id, end }] = await circle.admin.listItems('/shifts');
    const page = await openApp(circle.admin, `/hours/${id}/edit`);
    await page.getByRole('button', { name: 'Reject' }).waitFor();
    await circle.admin.submitMutation(editShift, {
        id,
        end: addMinutes(end, 360),
    });
    await page.getByRole('button', { name: 'Approve', exact: true }).click();
    await expect(
        page.getByText('A shift was changed after you saw it'),
    ).toBeVisible();
    expect(await circle.admin.listItems('/shifts')).toMatchObject([
        { state: 'logged' },
    ]);
});
