/** The simulated actions for the result of `defineDeletionMutations`. */
export function buildDeletionActions(type, { remove, restore }) {
    const toInput = (id) => id && { id };
    return [
        {
            mutation: remove,
            buildInput: ({ pickRecord }) => toInput(pickRecord(type)?.id),
        },
        {
            mutation: restore,
            buildInput: ({ pickDeletedId }) => toInput(pickDeletedId(type)),
        },
    ];
}
