import type { Mutation } from './mutation';

interface MutationRequest {
    method: Mutation['method'];
    path: string;
    body: Record<string, unknown>;
}

/** Splits `input` into the path parameters and the JSON body of the route of `mutation`. */
export function buildMutationRequest(
    mutation: Pick<Mutation, 'method' | 'path'>,
    circleId: string,
    input: object,
): MutationRequest {
    const body: Record<string, unknown> = { ...input };
    const path = mutation.path.replace(/:(\w+)/g, (_, name: string) => {
        const value = String(body[name]);
        delete body[name];
        return encodeURIComponent(value);
    });
    return {
        method: mutation.method,
        path: `/v1/circles/${circleId}${path}`,
        body,
    };
}
