import { confirmDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function expectCircleCleared(page, circle) {
    await expect(
        page.getByText('You’re no longer in Rivka Levi’s circle'),
    ).toBeVisible();
    await expect(page.getByText('Start a care circle')).toBeVisible();
    await expect
        .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
        .not.toContain(circle.id);
}

test("removing a member clears the circle from that member's device", async ({
    openApp,
    circle,
}) => {
    const caregiverPage = await openApp(circle.caregiver, '/members');
    await expect(caregiverPage.getByText('Caregiver · You')).toBeVisible();
    const page = await openApp(circle.admin, '/members');
    await page.getByRole('button', { name: 'Maria Santos' }).click();
    await page.getByRole('button', { name: 'Remove from circle' }).click();
    await confirmDialog(page, 'Remove from circle');
    await expectCircleCleared(caregiverPage, circle);
    await expect(
        page.getByRole('button', { name: /Levi|Santos|Haddad/ }),
    ).toHaveCount(3);
});

test('the last admin can leave only after handing over, which needs a connection', async ({
    openApp,
    circle,
}) => {
    const page = await openApp(circle.admin, '/members');
    await expect(
        page.getByText('Make someone else an admin first'),
    ).toBeVisible();
    await expect(
        page.getByRole('button', { name: 'Leave circle' }),
    ).toHaveCount(0);
    await page.getByRole('button', { name: 'Yossi Levi' }).click();
    await page.getByRole('radio', { name: 'Admin' }).click();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert')).toContainText(
        'This needs a connection',
    );
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByRole('button', { name: 'Leave circle' }).click();
    await confirmDialog(page, 'Leave circle');
    await expectCircleCleared(page, circle);
});

test('a circle is deleted on every device once its name is typed', async ({
    openApp,
    circle,
}) => {
    const familyPage = await openApp(circle.family, '/members');
    await expect(familyPage.getByText('Family · You')).toBeVisible();
    await expect(familyPage.getByText('Delete circle')).toHaveCount(0);
    const page = await openApp(circle.admin, '/members');
    await page.getByRole('button', { name: 'Delete circle' }).click();
    await page.getByRole('textbox').fill('Rivka');
    await page.getByRole('button', { name: 'Delete for everyone' }).click();
    await expect(page.getByRole('alert')).toContainText(
        'The name doesn’t match',
    );
    await page.getByRole('textbox').fill('rivka levi ');
    await page.getByRole('button', { name: 'Delete for everyone' }).click();
    await Promise.all([
        expectCircleCleared(page, circle),
        expectCircleCleared(familyPage, circle),
    ]);
});
