import { expect, test } from 'vitest';
import { addMinutes } from '../time/zoned-time';
import { selectAlerts } from './inbox';

const NOW = '2027-01-07T10:00:00.000Z';

function buildItem(id, ageMinutes, fields = {}) {
    return {
        id,
        circleId: 'circle',
        path: '/today',
        title: id,
        createdAt: addMinutes(NOW, -ageMinutes),
        readAt: null,
        ...fields,
    };
}

test('shown, read and day-old notifications raise no alert; the rest come oldest first', () => {
    const items = [
        buildItem('newest', 1),
        buildItem('shown', 2),
        buildItem('read', 3, { readAt: NOW }),
        buildItem('older', 23 * 60),
        buildItem('expired', 25 * 60),
    ];
    expect(selectAlerts(items, ['shown'], NOW).map(({ id }) => id)).toEqual([
        'older',
        'newest',
    ]);
});

test('identical alerts of one circle collapse into the newest', () => {
    const title = 'Dose given';
    const items = [
        buildItem('third', 1, { title }),
        buildItem('second', 2, { title }),
        buildItem('first', 3, { title, circleId: 'other' }),
    ];
    expect(selectAlerts(items, [], NOW).map(({ id }) => id)).toEqual([
        'first',
        'third',
    ]);
});
