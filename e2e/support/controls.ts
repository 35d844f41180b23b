export const getButton = (scope, name) =>
    scope.getByRole('button', { name, exact: true });

/** Clicks the last match, which is in the topmost sheet. */
export const clickButton = (scope, name) =>
    getButton(scope, name).last().click();

export const confirmDialog = (page, name) =>
    getButton(page.getByRole('alertdialog'), name).click();

export const fillField = (page, name, text) =>
    page.getByRole('textbox', { name }).fill(text);
