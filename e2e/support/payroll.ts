export const getFigure = (page, name) => page.getByTestId(`figure-${name}`);
