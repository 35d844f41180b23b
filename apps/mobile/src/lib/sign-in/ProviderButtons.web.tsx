import { GoogleLogin, GoogleOAuthProvider } from '@react-oauth/google';
import { useState, type ReactNode } from 'react';
import AppleSignIn, { type AppleAuthResponse } from 'react-apple-signin-auth';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import type { SignInButtonsProps } from '../../services';

const APPLE_CANCELLATION_ERRORS = [
    'popup_closed_by_user',
    'user_cancelled_authorize',
];
const MAX_GOOGLE_BUTTON_WIDTH = 400;

export function ProviderButtons({ onSignIn }: SignInButtonsProps): ReactNode {
    const { t, i18n } = useTranslation();
    const [nonce] = useState(() => createUuid());
    const [width, setWidth] = useState(0);
    const [hasScriptError, setHasScriptError] = useState(false);
    const appleClientId = process.env.EXPO_PUBLIC_APPLE_SERVICE_ID;
    const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
    const reportFailure = (message: string): void =>
        void onSignIn(() => Promise.reject(new Error(message)));

    return (
        <>
            {!appleClientId && !googleClientId && (
                <Banner
                    tone='warning'
                    icon='construct-outline'
                    text={t('auth.notConfigured')}
                />
            )}
            {appleClientId ? (
                <AppleSignIn
                    uiType='dark'
                    authOptions={{
                        clientId: appleClientId,
                        scope: 'name',
                        redirectURI: window.location.origin,
                        nonce,
                        usePopup: true,
                    }}
                    render={({ onClick }: { onClick(): void }) => (
                        <Button
                            tone='text'
                            icon='logo-apple'
                            label={t('auth.continueWithApple')}
                            onPress={onClick}
                        />
                    )}
                    onSuccess={({ authorization, user }: AppleAuthResponse) =>
                        void onSignIn(async () => ({
                            provider: 'apple',
                            idToken: authorization.id_token,
                            authorizationCode: authorization.code,
                            displayName: [
                                user?.name?.firstName,
                                user?.name?.lastName,
                            ]
                                .filter(Boolean)
                                .join(' '),
                            nonce,
                        }))
                    }
                    onError={({ error = 'unknown' }: { error?: string }) => {
                        if (!APPLE_CANCELLATION_ERRORS.includes(error))
                            reportFailure(`Apple sign-in failed: ${error}`);
                    }}
                />
            ) : null}
            {hasScriptError && (
                <Banner
                    tone='warning'
                    icon='cloud-offline-outline'
                    text={t('auth.googleUnavailable')}
                    action={{
                        label: t('common.retry'),
                        onPress: () => window.location.reload(),
                    }}
                />
            )}
            {googleClientId ? (
                <View
                    style={{ alignItems: 'center' }}
                    onLayout={(event) =>
                        setWidth(event.nativeEvent.layout.width)
                    }
                >
                    <GoogleOAuthProvider
                        clientId={googleClientId}
                        locale={i18n.language}
                        onScriptLoadSuccess={() => setHasScriptError(false)}
                        onScriptLoadError={() => setHasScriptError(true)}
                    >
                        <GoogleLogin
                            nonce={nonce}
                            text='continue_with'
                            shape='pill'
                            width={Math.min(
                                Math.floor(width),
                                MAX_GOOGLE_BUTTON_WIDTH,
                            )}
                            onSuccess={({ credential }) =>
                                void onSignIn(async () =>
                                    credential
                                        ? {
                                              provider: 'google',
                                              idToken: credential,
                                              nonce,
                                          }
                                        : null,
                                )
                            }
                            onError={() =>
                                reportFailure('Google sign-in failed')
                            }
                        />
                    </GoogleOAuthProvider>
                </View>
            ) : null}
        </>
    );
}
