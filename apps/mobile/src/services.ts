import type { SignInInput } from '@marva/domain/users/user';
import type { ComponentType } from 'react';
import type { BillingService } from './lib/billing';

export type SignInCredential = Omit<SignInInput, 'locale'>;

export interface SignInButtonsProps {
    /** `requestCredential` runs the provider's flow and resolves to null if the user cancels. Failures are shown by the caller. */
    onSignIn(
        requestCredential: () => Promise<SignInCredential | null>,
    ): Promise<void>;
}

/** The outside world, passed in by an entry point. */
export interface AppServices {
    /** The server's origin, without a trailing slash. */
    apiUrl: string;
    SignInButtons: ComponentType<SignInButtonsProps>;
    billing: BillingService;
}

let currentServices: AppServices | undefined;

export function setServices(services: AppServices): void {
    currentServices = services;
}

export function getServices(): AppServices {
    if (!currentServices)
        throw new Error('getServices was called before createApp');
    return currentServices;
}
