import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryClient, sendRequest } from '../../api/client';

interface Subscription {
    url: string | null;
}

function getSubscriptionPath(circleId: string): string {
    return `/v1/circles/${circleId}/calendar-feed`;
}

export function useSubscription(
    circleId: string,
): UseQueryResult<Subscription> {
    const path = getSubscriptionPath(circleId);
    return useQuery({
        queryKey: [path],
        queryFn: () => sendRequest<Subscription>({ path }),
        gcTime: 0,
    });
}

export async function createSubscription(circleId: string): Promise<void> {
    const path = getSubscriptionPath(circleId);
    queryClient.setQueryData(
        [path],
        await sendRequest<Subscription>({ method: 'POST', path }),
    );
}

export async function revokeSubscription(circleId: string): Promise<void> {
    const path = getSubscriptionPath(circleId);
    await sendRequest({ method: 'DELETE', path });
    queryClient.setQueryData<Subscription>([path], { url: null });
}
