import { createPathResolver } from '../support/paths';

const createNoteResolver = (suffix = '') =>
    createPathResolver('/notes', Boolean, ({ id }) => `/notes/${id}${suffix}`);

export const screens = [
    { name: 'timeline', path: '/notes' },
    {
        name: 'unseen',
        path: '/more',
        async interact({ page, t, member }) {
            await page.evaluate(
                (key) => localStorage.setItem(key, '2027-01-04T18:30:00.000Z'),
                `marva/activity-seen/${member.id}/${member.circleId}`,
            );
            await page.getByRole('button', { name: t('notes.title') }).click();
            await page
                .getByRole('tab', { name: t('notes.filters.notes') })
                .click();
        },
    },
    { name: 'empty', path: '/notes', isEmpty: true },
    { name: 'note', path: createNoteResolver() },
    { name: 'new', path: '/notes/new', role: 'professional' },
    {
        name: 'edit',
        path: createNoteResolver('/edit'),
    },
];
