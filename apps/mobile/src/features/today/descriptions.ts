import { setStatusNote } from '@marva/domain/circles/mutations';
import { describeMutation } from '../sync/mutation-description';

export const todayDescriptions = [
    describeMutation(setStatusNote, ({ statusNote }, { formatter }) => ({
        title: formatter.t('today.statusNote'),
        lines: [statusNote],
    })),
];
