import { getApiUrl } from '@marva/mobile/src/lib/api-url';
import { unavailableBilling } from '@marva/mobile/src/lib/billing';
import { createApp } from '@marva/mobile/src/root/create-app';
import { registerRootComponent } from 'expo';
import { AccountPicker } from './AccountPicker';

registerRootComponent(
    createApp({
        apiUrl: getApiUrl(),
        SignInButtons: AccountPicker,
        billing: unavailableBilling,
    }),
);
