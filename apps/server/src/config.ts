import { createPrivateKey } from 'node:crypto';
import path from 'node:path';
import { number, object, string, ValidationError } from 'yup';

/** A startup failure whose message tells the operator what to change. */
export class StartupError extends Error {}

export interface ServerConfig {
    databaseUrl: string;
    databasePoolSize: number;
    host: string;
    port: number;
    sessionSecret: string;
    /** The address that users reach, without a trailing slash. */
    publicUrl: string;
    /** Origins, other than the server's own, that may call the API from a browser; true allows any. */
    allowedOrigins: string[] | true;
    /** The number of reverse proxies in front of the server. */
    trustedProxyCount: number;
    receiptDirectory: string;
    /** The exported web app; null serves the API alone. */
    webDirectory: string | null;
    logLevel: string;
}

export interface IdentityConfig {
    googleClientIds: string[];
    appleClientIds: string[];
    /** Signs the client secret of Apple's token and revocation endpoints. */
    appleKey: { teamId: string; keyId: string; privateKey: string } | null;
}

function isEcPrivateKey(pem: string): boolean {
    try {
        return createPrivateKey(pem).asymmetricKeyType === 'ec';
    } catch {
        return false;
    }
}

const appleKeyField = string()
    .default('')
    .when('APPLE_CLIENT_IDS', ([clientIds], field) =>
        clientIds ? field.required() : field,
    );

const environmentSchema = object({
    DATABASE_URL: string()
        .required()
        .matches(
            /^postgres(ql)?:\/\//,
            'DATABASE_URL must start with postgres://',
        )
        // The URL parser's own error would print the password.
        .test(
            'url',
            'DATABASE_URL must be a URL; percent-encode special characters in the password',
            (url) => !url || URL.canParse(url),
        ),
    DATABASE_POOL_SIZE: number().integer().min(4).default(20),
    HOST: string().default('0.0.0.0'),
    PORT: number().integer().min(0).max(65535).default(3000),
    SESSION_SECRET: string().required().min(32),
    PUBLIC_URL: string()
        .required()
        .matches(
            /^https?:\/\/[^/\s]+\/?$/,
            'PUBLIC_URL must be an origin, such as https://care.example.org',
        ),
    TRUSTED_PROXY_COUNT: number().integer().min(0).default(0),
    RECEIPT_DIRECTORY: string().required(),
    LOG_LEVEL: string()
        .oneOf(['silent', 'error', 'warn', 'info', 'debug'])
        .default('info'),
    GOOGLE_CLIENT_IDS: string().default(''),
    APPLE_CLIENT_IDS: string().default(''),
    APPLE_TEAM_ID: appleKeyField,
    APPLE_KEY_ID: appleKeyField,
    APPLE_PRIVATE_KEY: appleKeyField
        .transform((text: string) => text.replaceAll('\\n', '\n'))
        .test(
            'key',
            'APPLE_PRIVATE_KEY must be the contents of the .p8 file',
            (pem) => !pem || isEcPrivateKey(pem),
        ),
}).test(
    'provider',
    'GOOGLE_CLIENT_IDS or APPLE_CLIENT_IDS is required',
    (values) => Boolean(values.GOOGLE_CLIENT_IDS || values.APPLE_CLIENT_IDS),
);

function splitList(text: string): string[] {
    return text.split(/[\s,]+/).filter(Boolean);
}

/** Reads the production configuration, or throws a `StartupError` that lists every invalid variable. */
export function readConfig(
    environment: Record<string, string | undefined>,
    webDirectory: string | null,
): ServerConfig & IdentityConfig {
    // An empty variable, as in a copied `.env.example`, counts as unset.
    const entries = Object.keys(environmentSchema.fields).map((name) => [
        name,
        environment[name]?.trim() || undefined,
    ]);
    try {
        const values = environmentSchema.validateSync(
            Object.fromEntries(entries),
            { abortEarly: false },
        );
        return {
            databaseUrl: values.DATABASE_URL,
            databasePoolSize: values.DATABASE_POOL_SIZE,
            host: values.HOST,
            port: values.PORT,
            sessionSecret: values.SESSION_SECRET,
            publicUrl: values.PUBLIC_URL.replace(/\/$/, ''),
            allowedOrigins: [],
            trustedProxyCount: values.TRUSTED_PROXY_COUNT,
            receiptDirectory: path.resolve(values.RECEIPT_DIRECTORY),
            webDirectory,
            logLevel: values.LOG_LEVEL,
            googleClientIds: splitList(values.GOOGLE_CLIENT_IDS),
            appleClientIds: splitList(values.APPLE_CLIENT_IDS),
            appleKey: values.APPLE_CLIENT_IDS
                ? {
                      teamId: values.APPLE_TEAM_ID,
                      keyId: values.APPLE_KEY_ID,
                      privateKey: values.APPLE_PRIVATE_KEY,
                  }
                : null,
        };
    } catch (error) {
        if (!ValidationError.isError(error)) throw error;
        throw new StartupError(
            `Invalid configuration (see .env.example):\n- ${error.errors.join('\n- ')}`,
        );
    }
}
