import {
    putContact,
    removeContact,
    updateProfile,
} from '@marva/domain/profile/mutations';

function pickContact({ random, pickRecord }) {
    return random.pickItem(pickRecord('circle')?.contacts ?? []);
}

export const actions = [
    {
        mutation: putContact,
        buildInput: (scene) => ({
            id:
                (scene.random.pickBoolean(0.3) && pickContact(scene)?.id) ||
                scene.createId(),
            name: 'Clinic',
            phone: `04-000-${scene.random.pickInteger(1000, 9999)}`,
        }),
    },
    { mutation: removeContact, buildInput: pickContact },
    {
        mutation: updateProfile,
        buildInput: ({ random, timezone }) =>
            random.pickItem([
                { allergies: `Allergy ${random.pickInteger(1, 999)}` },
                { birthYear: random.pickInteger(1930, 1960), conditions: null },
                // Athens has the circle's UTC offset, so the other actions' local dates stay valid.
                { timezone: random.pickItem([timezone, 'Europe/Athens']) },
            ]),
    },
];
