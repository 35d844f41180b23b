import { ValidationError, type Schema } from 'yup';
import {
    createValidationError,
    type MessageParameters,
    type ValidationIssue,
} from '../errors';

/** The part of a yup schema that `parseInput` needs. */
export type InputSchema<Input> = Pick<
    Schema<Input>,
    '__outputType' | 'validateSync' | 'describe'
>;

const MAX_ISSUE_COUNT = 20;
const CODES_BY_YUP_TYPE: Record<string, string> = {
    optionality: 'required',
    nullable: 'required',
    typeError: 'invalid',
};

function toIssue(error: ValidationError): ValidationIssue {
    const type = error.type ?? 'invalid';
    return {
        path: error.path ?? '',
        code: CODES_BY_YUP_TYPE[type] ?? type,
        message: error.message,
        params: error.params?.issueParams as MessageParameters | undefined,
    };
}

/** Returns `value` normalized by `schema`, or throws `validation_failed` with one issue per refused field. */
export function parseInput<Input>(
    schema: InputSchema<Input>,
    value: unknown,
): Input {
    try {
        return schema.validateSync(value, {
            abortEarly: false,
            disableStackTrace: true,
        }) as Input;
    } catch (error) {
        if (!ValidationError.isError(error)) throw error;
        const errors = error.inner.length > 0 ? error.inner : [error];
        throw createValidationError(
            ...errors.slice(0, MAX_ISSUE_COUNT).map(toIssue),
        );
    }
}
