import { hasPermission } from '@marva/domain/permissions';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { InertView } from '../components/layout/InertView';
import { Screen } from '../components/layout/Screen';
import { MessageCard } from '../components/ui/MessageCard';
import { Column } from '../components/ui/Stack';
import { useOptionalCircle } from '../features/sync/active-circle';
import { GUTTER } from '../styles/theme';
import { goBack, navigationRef } from './actions';
import type { RouteName, RouteParams } from './area';
import { getSubjectKey, type NamedRoute } from './route-table';

function NoAccessScreen(): ReactNode {
    const { t } = useTranslation();
    return (
        <Screen title={t('common.appName')}>
            <MessageCard
                icon='lock-closed-outline'
                tone='neutral'
                title={t('common.noAccess')}
                message={t('common.noAccessMessage')}
            />
        </Screen>
    );
}

function RenderFailure({
    resetErrorBoundary,
}: {
    resetErrorBoundary(): void;
}): ReactNode {
    const { t } = useTranslation();
    return (
        <Column
            isFlexible
            style={{ justifyContent: 'center', padding: GUTTER }}
        >
            <MessageCard
                icon='alert-circle-outline'
                tone='danger'
                title={t('common.renderFailed')}
                message={t('common.renderFailedMessage')}
                actions={[
                    {
                        label: t('common.retry'),
                        onPress: () => resetErrorBoundary(),
                    },
                    navigationRef.canGoBack() && {
                        label: t('common.back'),
                        onPress: goBack,
                    },
                ]}
            />
        </Column>
    );
}

/** Renders the screen of `definition` if the member's role allows it. */
export function GuardedRoute({
    definition,
}: {
    definition: NamedRoute;
}): ReactNode {
    const { access, component: Component } = definition;
    const role = useOptionalCircle()?.member.role;
    const params = useRoute().params as RouteParams[RouteName];
    const subjectKey = getSubjectKey(definition, params);
    const isAllowed =
        access === 'account' ||
        (role !== undefined && hasPermission(role, access));
    // Memoized, so that a change of focus does not render the screen again.
    const screen = useMemo(
        () => (isAllowed ? <Component params={params} /> : <NoAccessScreen />),
        [Component, isAllowed, params],
    );
    return (
        <InertView isInert={!useIsFocused()}>
            <ErrorBoundary
                key={subjectKey}
                FallbackComponent={RenderFailure}
                resetKeys={[params]}
            >
                {screen}
            </ErrorBoundary>
        </InertView>
    );
}
