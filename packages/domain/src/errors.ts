export type MessageParameters = Record<string, string | number>;

/** One refused field. The app translates `code` with `params`; `message` is for programmers. */
export interface ValidationIssue {
    path: string;
    code: string;
    message: string;
    params?: MessageParameters;
}

interface ErrorDetails {
    issues?: ValidationIssue[];
    /** The member whose earlier write won a conflict. */
    actorId?: string;
    /** Resolved from `actorId` for each response; null for a former member. */
    actorName?: string | null;
    [name: string]: unknown;
}

/** The `error` member of an HTTP error response. */
export interface ErrorBody {
    code: string;
    message: string;
    details: ErrorDetails;
}

/** A refusal that is part of the API: `code` is translated by the app, `status` is its HTTP status. */
export class DomainError extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        readonly details: ErrorDetails = {},
    ) {
        super(message);
        this.name = 'DomainError';
    }

    toBody(): ErrorBody {
        return {
            code: this.code,
            message: this.message,
            details: this.details,
        };
    }
}

export function createValidationError(
    ...issues: ValidationIssue[]
): DomainError {
    const message = issues.map((issue) => issue.message).join('; ');
    return new DomainError(422, 'validation_failed', message, { issues });
}

export function createAuthenticationError(message: string): DomainError {
    return new DomainError(401, 'unauthenticated', message);
}

export function createAccessError(message: string): DomainError {
    return new DomainError(403, 'no_access', message);
}

export function createNotFoundError(message: string): DomainError {
    return new DomainError(404, 'not_found', message);
}

export function createConflictError(
    code: string,
    message: string,
    details?: ErrorDetails,
): DomainError {
    return new DomainError(409, code, message, details);
}
