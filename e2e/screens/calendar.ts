function createEventPathReader(title, suffix = '') {
    return async (member) => {
        const events = await member.listItems('/events');
        return `/calendar/events/${events.find((event) => event.title === title).id}${suffix}`;
    };
}

export const screens = [
    { name: 'month', path: '/calendar?date=2027-01-12' },
    { name: 'empty', path: '/calendar', isEmpty: true },
    {
        name: 'agenda',
        path: '/calendar',
        role: 'family',
        interact: ({ page, t }) =>
            page.getByRole('tab', { name: t('calendar.views.agenda') }).click(),
    },
    {
        name: 'month-picker',
        path: '/calendar',
        interact: ({ page }) =>
            page.getByRole('button', { name: /2027/ }).click(),
    },
    {
        name: 'event',
        path: createEventPathReader('Physiotherapy', '?date=2027-01-11'),
        role: 'family',
    },
    {
        name: 'scope',
        path: createEventPathReader('Physiotherapy', '?date=2027-01-18'),
        interact: ({ page, t }) =>
            page.getByRole('button', { name: t('calendar.editEvent') }).click(),
    },
    {
        name: 'new-conflict',
        path: '/calendar/new?date=2027-01-12',
        interact: ({ page }) =>
            page.getByRole('radio', { name: 'Samira' }).click(),
    },
    {
        name: 'edit-series',
        path: createEventPathReader(
            'Physiotherapy',
            '/edit?date=2027-01-18&scope=following',
        ),
        interact: ({ page, t }) =>
            page
                .getByText(t('calendar.repeat.title'), { exact: true })
                .evaluate((element) => element.scrollIntoView()),
    },
    { name: 'options', path: '/calendar/options' },
    {
        name: 'subscription',
        path: '/calendar/subscription',
        isEmpty: true,
        setUp: ({ member }) =>
            member.sendCircleRequest('POST', '/calendar-feed'),
    },
];
