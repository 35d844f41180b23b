import { lazy, Suspense, use, type ReactNode } from 'react';
import { useExpertProfile } from '../console/queries';
import { SessionContext } from '../features/auth/queries';
import { SessionNavigator } from './SessionNavigator';

const ConsoleRoot = lazy(async () => ({
    default: (await import('../console/ConsoleRoot')).ConsoleRoot,
}));

const isConsoleLaunch = /^\/console(\/|$)/.test(window.location.pathname);

/** Shows the expert console for `/console`, and for an expert who signs in anywhere else. */
export function RootContent(): ReactNode {
    const session = use(SessionContext);
    // An expert has no circle, so a member's role is not requested.
    const { data: profile } = useExpertProfile(
        session?.circles?.length === 0 ? session.user.id : undefined,
    );
    return isConsoleLaunch || profile?.topics.length ? (
        <Suspense>
            <ConsoleRoot />
        </Suspense>
    ) : (
        <SessionNavigator />
    );
}
