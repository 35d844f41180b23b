import { medicationDescriptions } from '../../features/medications/descriptions';
import type { DoseParams } from '../../features/medications/queries';
import type { Area } from '../../navigation/area';
import {
    DoseTimeSheet,
    GiveDoseSheet,
    MoveDoseSheet,
    SkipDoseSheet,
} from './DoseFormSheets';
import { DoseSheet } from './DoseSheet';
import { DosesSection } from './DosesSection';
import { GiveAsNeededSheet } from './GiveAsNeededSheet';
import { MedicationScreen } from './MedicationScreen';
import { EditMedicationSheet, NewMedicationSheet } from './MedicationSheet';
import { MedicationsMoreEntry, MedicationsScreen } from './MedicationsScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Medications: undefined;
        NewMedication: undefined;
        Medication: { id: string };
        EditMedication: { id: string };
        GiveAsNeeded: { id: string };
        Dose: DoseParams;
        GiveDose: DoseParams;
        SkipDose: DoseParams;
        MoveDose: DoseParams;
        DoseTime: DoseParams & { markId: string };
    }
}

const EDIT_SHEET = { access: 'routines.edit', isSheet: true } as const;
const MARK_SHEET = { access: 'care.mark', isSheet: true } as const;

export const medicationsArea: Area = {
    routes: {
        Medications: {
            path: 'medications',
            component: MedicationsScreen,
            access: 'care.read',
            tab: {
                roles: ['professional'],
                position: 3,
                icon: 'medkit',
                labelKey: 'medications.title',
            },
        },
        NewMedication: {
            path: 'medications/new',
            component: NewMedicationSheet,
            ...EDIT_SHEET,
        },
        Medication: {
            path: 'medications/:id',
            component: MedicationScreen,
            access: 'care.read',
        },
        EditMedication: {
            path: 'medications/:id/edit',
            component: EditMedicationSheet,
            ...EDIT_SHEET,
        },
        GiveAsNeeded: {
            path: 'medications/:id/give',
            component: GiveAsNeededSheet,
            ...MARK_SHEET,
        },
        Dose: {
            path: 'doses/:date/:id',
            component: DoseSheet,
            access: 'care.read',
            isSheet: true,
        },
        GiveDose: {
            path: 'doses/:date/:id/give',
            component: GiveDoseSheet,
            ...MARK_SHEET,
        },
        SkipDose: {
            path: 'doses/:date/:id/skip',
            component: SkipDoseSheet,
            ...MARK_SHEET,
        },
        MoveDose: {
            path: 'doses/:date/:id/move',
            component: MoveDoseSheet,
            ...MARK_SHEET,
        },
        DoseTime: {
            path: 'doses/:date/:id/marks/:markId',
            component: DoseTimeSheet,
            ...MARK_SHEET,
        },
    },
    mutationDescriptions: medicationDescriptions,
    moreEntries: [
        {
            group: 'care',
            permission: 'care.read',
            component: MedicationsMoreEntry,
        },
    ],
    todayParts: [{ slot: 'section', component: DosesSection }],
};
