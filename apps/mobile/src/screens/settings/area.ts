import type { Area } from '../../navigation/area';
import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DisplayNameSheet } from './DisplayNameSheet';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/area' {
    interface RouteParams {
        Settings: undefined;
        DisplayName: undefined;
        About: undefined;
        DeleteAccount: undefined;
    }
}

const access = 'account';

export const settingsArea: Area = {
    routes: {
        Settings: { path: 'settings', component: SettingsScreen, access },
        DisplayName: {
            path: 'settings/name',
            component: DisplayNameSheet,
            access,
            isSheet: true,
        },
        About: { path: 'settings/about', component: AboutScreen, access },
        DeleteAccount: {
            path: 'settings/delete-account',
            component: DeleteAccountScreen,
            access,
        },
    },
};
