import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** The id of the record that a form creates. It is fixed while the form is open, so a repeated save creates one record. */
export function useNewId(): string {
    return useState(() => createUuid())[0];
}
