import type { ContactInput } from '@marva/domain/profile/contacts';
import type { Formatter } from '../../i18n/formatter';

/** `Dana Levi · Daughter · 052-555-0142`. */
export function formatContact(
    { joinParts, isolateLtr }: Formatter,
    { name, relation, phone }: ContactInput,
): string {
    return joinParts(name, relation, isolateLtr(phone));
}
