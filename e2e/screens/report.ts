export const screens = [{ name: 'options', path: '/report' }];
