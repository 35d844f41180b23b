import { DomainError, type ErrorBody } from '@marva/domain/errors';
import { create as createAxios, type AxiosRequestConfig } from 'axios';
import { v4 as createUuid } from 'uuid';

export const REQUEST_TIMEOUT_MS = 10_000;

/** No answer from the Marva server: a network failure, a timeout, or a response from a proxy or captive portal. */
export class ConnectionError extends Error {}

export interface ApiRequest extends Pick<
    AxiosRequestConfig,
    'params' | 'timeout' | 'onUploadProgress' | 'signal'
> {
    method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    path: string;
    body?: unknown;
    /** Default for a write: a new UUID. */
    idempotencyKey?: string;
}

/** Resolves to the JSON body. Rejects with the server's `DomainError` or with a `ConnectionError`. */
export type SendRequest = <Result>(request: ApiRequest) => Promise<Result>;

function isObject(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null;
}

function isErrorBody(value: unknown): value is ErrorBody {
    return (
        isObject(value) &&
        typeof value.code === 'string' &&
        typeof value.message === 'string' &&
        isObject(value.details)
    );
}

/** True when the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
    return (
        error instanceof ConnectionError ||
        (error instanceof DomainError && [429, 503].includes(error.status))
    );
}

export function createHttpClient(
    baseUrl: string,
    getToken: () => string | null,
): SendRequest {
    const client = createAxios({
        baseURL: baseUrl,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
    });

    return async <Result>({
        method = 'GET',
        path,
        body,
        idempotencyKey,
        ...options
    }: ApiRequest): Promise<Result> => {
        const token = getToken();
        const headers = {
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(method !== 'GET' && {
                'Idempotency-Key': idempotencyKey ?? createUuid(),
            }),
        };
        const { status, data } = await client
            .request<unknown>({
                ...options,
                method,
                url: path,
                data: body,
                headers,
            })
            .catch((error: Error) => {
                throw new ConnectionError(
                    `${method} ${path} failed: ${error.message}`,
                );
            });
        if (status === 204 || (status < 300 && isObject(data)))
            return data as Result;
        if (isObject(data) && isErrorBody(data.error)) {
            throw new DomainError(
                status,
                data.error.code,
                data.error.message,
                data.error.details,
            );
        }
        throw new ConnectionError(
            `${method} ${path} returned status ${status} without an API body`,
        );
    };
}
