export const screens = [
    { name: 'timeline', path: '/notes' },
    { name: 'empty', path: '/notes', isEmpty: true },
    {
        name: 'note',
        path: async (member) =>
            `/notes/${(await member.listItems('/notes'))[0].id}`,
    },
    { name: 'new', path: '/notes/new', role: 'professional' },
];
