import { getApiUrl } from '@marva/mobile/src/lib/api-url';
import { createApp } from '@marva/mobile/src/root/create-app';
import { registerRootComponent } from 'expo';
import { AccountPicker } from './AccountPicker';
import { fakeBilling, withFakeStore } from './FakeStore';

registerRootComponent(
    withFakeStore(
        createApp({
            apiUrl: getApiUrl(),
            SignInButtons: AccountPicker,
            billing: fakeBilling,
        }),
    ),
);
