export const screens = [
    { name: 'list', path: '/members' },
    { name: 'invite', path: '/members/invite', isEmpty: true },
];
