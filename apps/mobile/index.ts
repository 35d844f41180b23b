import { registerRootComponent } from 'expo';
import { getApiUrl } from './src/lib/api-url';
import { unavailableBilling } from './src/lib/billing';
import { enableOfflineStart } from './src/lib/offline-start';
import { ProviderButtons } from './src/lib/sign-in/ProviderButtons';
import { createApp } from './src/root/create-app';

registerRootComponent(
    createApp({
        apiUrl: getApiUrl(),
        SignInButtons: ProviderButtons,
        billing: unavailableBilling,
    }),
);

enableOfflineStart();
