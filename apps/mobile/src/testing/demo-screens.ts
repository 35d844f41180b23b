import { SCREEN_CASES } from '../../../../e2e/support/screen-cases';

/** The URLs of the routes that the browser's screen cases reach by tapping, or not with the demo circle. */
async function listOtherPaths(admin) {
    const findId = async (listPath, isMatch = (_item) => true) =>
        (await admin.listItems(listPath)).find(isMatch).id;
    return [
        `/members/${await findId('/members', (member) => member.role === 'family')}/edit`,
        `/payslips/${await findId('/payslips')}`,
        `/hours/${await findId(`/shifts?from=2026-12-01`)}/edit`,
    ];
}

/** Lists `{role, urlPath}` for each screen of the phone app that the demo `circle` can show. */
export async function listDemoScreens(circle) {
    const screens = new Map();
    for (const { path, role = 'admin', isEmpty, isMissing } of SCREEN_CASES) {
        if (
            isMissing ||
            !circle[role]?.circleId ||
            (isEmpty && typeof path !== 'string')
        )
            continue;
        const urlPath =
            typeof path === 'string' ? path : await path(circle[role]);
        // The console is not part of the phone app.
        if (!urlPath.startsWith('/console'))
            screens.set(role + urlPath, { role, urlPath });
    }
    for (const urlPath of await listOtherPaths(circle.admin))
        screens.set(`admin${urlPath}`, { role: 'admin', urlPath });
    return [...screens.values()];
}
