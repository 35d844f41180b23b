import { GoogleSignin } from '@react-native-google-signin/google-signin';
import {
    AppleAuthenticationButton,
    AppleAuthenticationButtonStyle,
    AppleAuthenticationButtonType,
    AppleAuthenticationScope,
    signInAsync,
} from 'expo-apple-authentication';
import { jwtDecode } from 'jwt-decode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { Button, BUTTON_HEIGHT } from '../../components/ui/Button';
import type { SignInButtonsProps, SignInCredential } from '../../services';
import { RADIUS, useAppTheme } from '../../styles/theme';

async function requestAppleCredential(): Promise<SignInCredential | null> {
    const nonce = createUuid();
    try {
        const { identityToken, authorizationCode, fullName } =
            await signInAsync({
                nonce,
                requestedScopes: [AppleAuthenticationScope.FULL_NAME],
            });
        if (!identityToken) throw new Error('Apple returned no identityToken');
        const displayName = [fullName?.givenName, fullName?.familyName]
            .filter(Boolean)
            .join(' ');
        return {
            provider: 'apple',
            idToken: identityToken,
            authorizationCode,
            nonce,
            displayName,
        };
    } catch (error) {
        if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED')
            return null;
        throw error;
    }
}

async function requestGoogleCredential(): Promise<SignInCredential | null> {
    GoogleSignin.configure({
        webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
        iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    });
    await GoogleSignin.hasPlayServices();
    // Without this, a shared phone would sign in to the previous account without asking.
    await GoogleSignin.signOut();
    const { data } = await GoogleSignin.signIn();
    if (!data) return null;
    if (!data.idToken)
        throw new Error(
            'Google returned no idToken; EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID must be a web client id',
        );
    // The library takes no nonce, but Google's iOS SDK adds one of its own to the token.
    return {
        provider: 'google',
        idToken: data.idToken,
        nonce: jwtDecode<{ nonce?: string }>(data.idToken).nonce,
        displayName: data.user.name,
    };
}

export function ProviderButtons({ onSignIn }: SignInButtonsProps): ReactNode {
    const { t } = useTranslation();
    const { dark: isDark } = useAppTheme();
    return (
        <>
            {Platform.OS === 'ios' && (
                <AppleAuthenticationButton
                    buttonType={AppleAuthenticationButtonType.CONTINUE}
                    buttonStyle={
                        isDark
                            ? AppleAuthenticationButtonStyle.WHITE
                            : AppleAuthenticationButtonStyle.BLACK
                    }
                    cornerRadius={RADIUS.button}
                    style={{ height: BUTTON_HEIGHT }}
                    onPress={() => void onSignIn(requestAppleCredential)}
                />
            )}
            <Button
                variant='outline'
                icon='logo-google'
                label={t('auth.continueWithGoogle')}
                onPress={() => onSignIn(requestGoogleCredential)}
            />
        </>
    );
}
