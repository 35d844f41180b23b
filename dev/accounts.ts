import type { Role } from '@marva/domain/permissions';

export interface TestAccount {
    subject: string;
    name: string;
    role: Role | 'expert';
}

/** The test logins of the demo circle. */
export const DEMO_ACCOUNTS = {
    admin: { subject: 'demo-admin', name: 'Dana Levi', role: 'admin' },
    family: { subject: 'demo-family', name: 'Yossi Levi', role: 'family' },
    caregiver: {
        subject: 'demo-caregiver',
        name: 'Maria Santos',
        role: 'caregiver',
    },
    professional: {
        subject: 'demo-professional',
        name: 'Samira Haddad',
        role: 'professional',
    },
    expert: { subject: 'demo-expert', name: 'Yael Mor', role: 'expert' },
} as const satisfies Record<string, TestAccount>;
