import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { Column } from '../../components/ui/Stack';
import { useSignIn } from '../../features/auth/use-sign-in';
import { getServices } from '../../services';
import { useSessionStore } from '../../stores/session-store';

/** The sign-in buttons, with the progress or failure of the last attempt. */
export function SignInPanel(): ReactNode {
    const { t } = useTranslation();
    const { SignInButtons } = getServices();
    const { state, startSignIn } = useSignIn();
    const isTokenRefused = useSessionStore((session) => session.isTokenRefused);
    return (
        <Column>
            {state.status === 'idle' && isTokenRefused && (
                <Banner text={t('auth.sessionEnded')} />
            )}
            {state.status === 'pending' && (
                <Banner
                    tone='neutral'
                    icon='hourglass-outline'
                    text={t('auth.signingIn')}
                />
            )}
            {state.status === 'refused' && (
                <Banner tone='danger' text={t('auth.refused')} />
            )}
            {state.status === 'unreachable' && (
                <Banner
                    tone='danger'
                    icon='cloud-offline-outline'
                    text={t('auth.unreachable')}
                    action={{
                        label: t('common.retry'),
                        onPress: () => startSignIn(state.requestCredential),
                    }}
                />
            )}
            <SignInButtons onSignIn={startSignIn} />
        </Column>
    );
}
