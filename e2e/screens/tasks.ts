async function findTaskPath(member, isMatch) {
    const { id, date } = (await member.listItems('/task-instances')).find(
        isMatch,
    );
    return `/tasks/day/${date}/${id}`;
}

export const screens = [
    { name: 'today', path: '/tasks', role: 'caregiver' },
    { name: 'routine', path: '/tasks?view=routine' },
    { name: 'history', path: '/tasks?view=history', role: 'professional' },
    { name: 'empty', path: '/tasks', isEmpty: true },
    {
        name: 'open-task',
        path: (member) => findTaskPath(member, (task) => !task.assigneeId),
    },
    {
        name: 'skipped-task',
        path: (member) =>
            findTaskPath(member, (task) => task.state === 'skipped'),
    },
    { name: 'new-task', path: '/tasks/new' },
    {
        name: 'edit-routine',
        async path(member) {
            const { id } = (await member.listItems('/task-templates')).find(
                (template) => template.repeatDays.length < 7,
            );
            return `/tasks/routines/${id}/edit`;
        },
    },
];
