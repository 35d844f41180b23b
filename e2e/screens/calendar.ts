import { createEvent } from '@marva/server/testing/calendar';
import { createPathResolver } from '../support/paths';

const LONG_TITLE =
    'Overnight sleep study and a consultation with the pulmonologist';

async function createBusyDay({ circle }) {
    for (const fields of [
        {
            title: LONG_TITLE,
            start: '2027-01-07T19:00:00Z',
            end: '2027-01-08T06:00:00Z',
            location: 'Rambam Health Care Campus, west building, floor 4',
            notes: 'Bring the referral, pyjamas and the evening medications.\nNo coffee after 14:00.',
        },
        {
            title: 'ביקור אחות',
            type: 'visit',
            assigneeId: circle.professional.id,
        },
        {
            title: 'Физиотерапия',
            type: 'treatment',
            recurrence: { frequency: 'daily' },
        },
        { title: 'غداء العائلة', type: 'family', isAllDay: true },
    ])
        await createEvent(circle, {
            start: '2027-01-07T15:00:00Z',
            end: '2027-01-07T16:00:00Z',
            ...fields,
        });
}

const createEventResolver = (title, suffix = '') =>
    createPathResolver(
        '/events',
        (event) => event.title === title,
        ({ id }) => `/calendar/events/${id}${suffix}`,
    );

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
        name: 'busy-day-offline',
        path: '/calendar',
        role: 'caregiver',
        isEmpty: true,
        setUp: createBusyDay,
        async interact({ page, t }) {
            const takeButton = page
                .getByRole('button', { name: t('calendar.take') })
                .first();
            await takeButton.waitFor();
            await page.context().setOffline(true);
            await takeButton.click();
            await page.getByText(t('sync.pending')).waitFor();
        },
    },
    {
        name: 'history-offline',
        path: '/calendar',
        async interact({ page, t }) {
            await page.getByTestId('event-row').first().waitFor();
            await page.context().setOffline(true);
            await page
                .getByRole('radio', { checked: true })
                .press('Shift+PageUp');
            await page
                .getByRole('button', { name: t('common.retry') })
                .last()
                .waitFor();
        },
    },
    {
        name: 'filtered-agenda',
        path: '/calendar',
        role: 'professional',
        interact: ({ page, t }) =>
            page
                .getByRole('button', { name: t('calendar.show'), exact: true })
                .click(),
    },
    {
        name: 'month-picker',
        path: '/calendar',
        interact: ({ page }) =>
            page.getByRole('button', { name: /2027/ }).click(),
    },
    {
        name: 'event',
        path: createEventResolver('Physiotherapy', '?date=2027-01-11'),
        role: 'family',
    },
    {
        name: 'long-event',
        path: createEventResolver(LONG_TITLE),
        isEmpty: true,
        setUp: createBusyDay,
    },
    {
        name: 'assign',
        path: createEventResolver('Eye clinic'),
        interact: ({ page, t }) =>
            page
                .getByRole('button', {
                    name: t('calendar.assign'),
                    exact: true,
                })
                .click(),
    },
    {
        name: 'scope',
        path: createEventResolver('Physiotherapy', '?date=2027-01-18'),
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
        path: createEventResolver(
            'Physiotherapy',
            '/edit?date=2027-01-18&scope=following',
        ),
    },
    {
        name: 'duplicate-monthly',
        path: createEventResolver('Wheelchair delivery', '/duplicate'),
        async interact({ page, t }) {
            for (const [role, key] of [
                ['radio', 'frequencies.monthly'],
                ['button', 'intervalAndEnd'],
                ['radio', 'ends.date'],
            ])
                await page
                    .getByRole(role, {
                        name: t(`calendar.repeat.${key}`),
                        exact: role === 'radio',
                    })
                    .click();
            await page
                .getByRole('button', {
                    name: t('calendar.reminder'),
                    expanded: false,
                })
                .click();
        },
    },
    { name: 'no-subscription', path: '/calendar/subscription' },
    { name: 'options', path: '/calendar/options' },
    {
        name: 'subscription',
        path: '/calendar/subscription',
        isEmpty: true,
        setUp: ({ member }) =>
            member.sendCircleRequest('POST', '/calendar-feed'),
    },
];
