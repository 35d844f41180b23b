import { payrollDescriptions } from '../../features/payroll/descriptions';
import type { Area } from '../../navigation/area';
import { AdjustmentSheet } from './AdjustmentSheet';
import { BasePaySheet } from './BasePaySheet';
import { CaregiverScreen } from './CaregiverScreen';
import { EditCaregiverSheet, NewCaregiverSheet } from './CaregiverSheet';
import { CaregiversScreen } from './CaregiversScreen';
import { ChecklistScreen } from './ChecklistScreen';
import { HoursMoreEntry, HoursScreen } from './HoursScreen';
import { PayrollScreen, PayslipScreen } from './PayrollScreen';
import { EditShiftSheet, NewShiftSheet } from './ShiftSheet';

declare module '../../navigation/area' {
    interface RouteParams {
        Caregivers: undefined;
        NewCaregiver: undefined;
        Caregiver: { id: string; tab?: string; month?: string };
        EditCaregiver: { id: string; section?: string };
        EmployerChecklist: { id: string };
        Payroll: { id: string; month?: string; payslipId?: string };
        PayslipAdjustment: {
            id: string;
            month: string;
            adjustmentId?: string;
            preset?: string;
        };
        PayslipBasePay: { id: string; month: string };
        Payslip: { id: string };
        Hours:
            { caregiverId?: string; month?: string; tab?: string } | undefined;
        NewShift:
            { caregiverId?: string; month?: string; kind?: string } | undefined;
        EditShift: { id: string };
    }
}

export const payrollArea: Area = {
    routes: {
        Caregivers: {
            path: 'caregivers',
            component: CaregiversScreen,
            access: 'payroll.manage',
            tab: {
                roles: ['admin'],
                position: 3,
                icon: 'people',
                labelKey: 'payroll.caregivers.title',
            },
        },
        NewCaregiver: {
            path: 'caregivers/new',
            component: NewCaregiverSheet,
            access: 'payroll.manage',
            isSheet: true,
        },
        Caregiver: {
            path: 'caregivers/:id',
            component: CaregiverScreen,
            access: 'payroll.manage',
        },
        EditCaregiver: {
            path: 'caregivers/:id/edit',
            component: EditCaregiverSheet,
            access: 'payroll.manage',
            isSheet: true,
        },
        EmployerChecklist: {
            path: 'caregivers/:id/checklist',
            component: ChecklistScreen,
            access: 'payroll.manage',
        },
        Payroll: {
            path: 'caregivers/:id/payroll',
            component: PayrollScreen,
            access: 'payroll.manage',
        },
        PayslipAdjustment: {
            path: 'caregivers/:id/payroll/adjustment',
            component: AdjustmentSheet,
            access: 'payroll.manage',
            isSheet: true,
        },
        PayslipBasePay: {
            path: 'caregivers/:id/payroll/base',
            component: BasePaySheet,
            access: 'payroll.manage',
            isSheet: true,
        },
        Payslip: {
            path: 'payslips/:id',
            component: PayslipScreen,
            access: 'payroll.manage',
        },
        Hours: {
            path: 'hours',
            component: HoursScreen,
            access: 'shifts.log',
            tab: {
                roles: ['caregiver'],
                position: 3,
                icon: 'time',
                labelKey: 'payroll.tabs.hours',
            },
        },
        NewShift: {
            path: 'hours/new',
            component: NewShiftSheet,
            access: 'shifts.log',
            isSheet: true,
        },
        EditShift: {
            path: 'hours/:id/edit',
            component: EditShiftSheet,
            access: 'shifts.log',
            isSheet: true,
        },
    },
    mutationDescriptions: payrollDescriptions,
    moreEntries: [
        {
            group: 'money',
            permission: 'payroll.manage',
            component: HoursMoreEntry,
        },
    ],
};
