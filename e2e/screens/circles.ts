export const screens = [
    { name: 'welcome', role: 'signedOut', path: '/' },
    { name: 'picker-empty', role: 'newUser', path: '/circles' },
    { name: 'picker', path: '/circles' },
    { name: 'create', role: 'newUser', path: '/circles/new' },
    { name: 'join', role: 'newUser', path: '/circles/join' },
    { name: 'more-admin', path: '/more' },
    { name: 'more-professional', role: 'professional', path: '/more' },
    { name: 'no-access', role: 'professional', path: '/members/invite' },
    { name: 'sync-empty', path: '/sync' },
];
