import { ROLES } from '@marva/domain/permissions';
import { vitalDescriptions } from '../../features/vitals/descriptions';
import type { Area } from '../../navigation/area';
import { CorrectReadingSheet, NewReadingSheet } from './ReadingSheet';
import { ShareVitalsSheet } from './ShareVitalsSheet';
import { VitalsScreen } from './VitalsScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Vitals: { type?: string } | undefined;
        NewReading: { type?: string } | undefined;
        CorrectReading: { id: string };
        ShareVitals: { type?: string; days?: string; to?: string } | undefined;
    }
}

export const vitalsArea: Area = {
    routes: {
        Vitals: {
            path: 'vitals',
            component: VitalsScreen,
            access: 'care.read',
            tab: {
                roles: ROLES,
                position: 2,
                icon: 'pulse',
                labelKey: 'vitals.title',
            },
        },
        NewReading: {
            path: 'vitals/new',
            component: NewReadingSheet,
            access: 'observations.log',
            isSheet: true,
        },
        ShareVitals: {
            path: 'vitals/share',
            component: ShareVitalsSheet,
            access: 'care.read',
            isSheet: true,
        },
        CorrectReading: {
            path: 'vitals/:id/edit',
            component: CorrectReadingSheet,
            access: 'observations.log',
            isSheet: true,
        },
    },
    mutationDescriptions: vitalDescriptions,
};
