import { updateProfile } from '@marva/domain/profile/mutations';

export const actions = [
    {
        mutation: updateProfile,
        buildInput: ({ random, timezone }) =>
            random.pickItem([
                { allergies: `Allergy ${random.pickInteger(1, 999)}` },
                { birthYear: random.pickInteger(1930, 1960), conditions: null },
                {
                    contacts: [
                        {
                            name: 'Clinic',
                            phone: `04-000-${random.pickInteger(1000, 9999)}`,
                        },
                    ],
                },
                // Athens has the circle's UTC offset, so the other actions' local dates stay valid.
                { timezone: random.pickItem([timezone, 'Europe/Athens']) },
            ]),
    },
];
