export const screens = [
    { name: 'admin', path: '/today' },
    { name: 'empty', path: '/today', isEmpty: true },
];
