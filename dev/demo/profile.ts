import { deriveId } from '@marva/domain/ids';
import { putContact, updateProfile } from '@marva/domain/profile/mutations';
import type { Demo } from './demo';

/** Subscriber numbers do not start with 0, so a tap in the demo reaches nobody. */
const CONTACTS = [
    ['Dr. Amir Katz', 'Family doctor', '04-000-0117'],
    ['Dana Levi', 'Daughter', '+972 4-000-0142'],
    ['Miriam Azulay', 'Neighbour, has a key', '04-000-0163'],
] as const;

export async function seedProfile(demo: Demo): Promise<void> {
    await demo.submitMutation('admin', updateProfile, {
        allergies: 'Penicillin (rash)',
    });
    for (const [name, relation, phone] of CONTACTS)
        await demo.submitMutation('admin', putContact, {
            id: deriveId('demo-contact', relation),
            name,
            relation,
            phone,
        });
}
