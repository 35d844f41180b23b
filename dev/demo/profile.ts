import { updateProfile } from '@marva/domain/profile/mutations';
import type { Demo } from './demo';

export async function seedProfile(demo: Demo): Promise<void> {
    await demo.submitMutation('admin', updateProfile, {
        allergies: 'Penicillin (rash)',
        // Subscriber numbers do not start with 0, so a tap in the demo reaches nobody.
        contacts: [
            {
                name: 'Dr. Amir Katz',
                relation: 'Family doctor',
                phone: '04-000-0117',
            },
            {
                name: 'Dana Levi',
                relation: 'Daughter',
                phone: '+972 4-000-0142',
            },
            {
                name: 'Miriam Azulay',
                relation: 'Neighbour, has a key',
                phone: '04-000-0163',
            },
        ],
    });
}
