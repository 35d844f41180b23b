import { useRef, useState } from 'react';
import { isTransientError } from '../../api/http-client';
import type { SignInButtonsProps, SignInCredential } from '../../services';
import { signIn } from './session';

/** `unreachable` retains the credential, so a retry does not repeat the provider's flow. */
type SignInState =
    | { status: 'idle' | 'pending' | 'refused' }
    | {
          status: 'unreachable';
          requestCredential(): Promise<SignInCredential | null>;
      };

export function useSignIn(): {
    state: SignInState;
    startSignIn: SignInButtonsProps['onSignIn'];
} {
    const [state, setState] = useState<SignInState>({ status: 'idle' });
    const isRunningRef = useRef(false);
    return {
        state,
        async startSignIn(requestCredential) {
            if (isRunningRef.current) return;
            isRunningRef.current = true;
            setState({ status: 'pending' });
            let credential: SignInCredential | null = null;
            try {
                credential = await requestCredential();
                if (credential) await signIn(credential);
                setState({ status: 'idle' });
            } catch (error) {
                setState(
                    isTransientError(error)
                        ? {
                              status: 'unreachable',
                              requestCredential: async () =>
                                  credential ?? requestCredential(),
                          }
                        : { status: 'refused' },
                );
            }
            isRunningRef.current = false;
        },
    };
}
