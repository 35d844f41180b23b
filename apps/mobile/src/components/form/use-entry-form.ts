import { DomainError, type ValidationIssue } from '@marva/domain/errors';
import { parseDecimalInput } from '@marva/domain/validation/decimal-input';
import {
    parseInput,
    type InputSchema,
} from '@marva/domain/validation/parse-input';
import { useRef } from 'react';
import {
    get,
    set,
    useForm,
    type DefaultValues,
    type FieldErrors,
    type FieldPath,
    type FieldValues,
    type UseFormReturn,
} from 'react-hook-form';
import { describeError, describeIssue } from '../../i18n/error-messages';
import { useFormatter } from '../../i18n/use-formatter';

/** Reads typed numbers from the form; text that is not a number is reported under its field. */
export interface NumberReader<Values extends FieldValues> {
    readNumber(name: FieldPath<Values>): number;
    /** Returns null for an empty field. */
    readOptionalNumber(name: FieldPath<Values>): number | null;
}

interface EntryFormOptions<Values extends FieldValues, Input> {
    /** Numbers are held as the text that was typed. */
    defaultValues: Values;
    /** The domain schema of the request. */
    schema: InputSchema<Input>;
    buildInput(values: Values, reader: NumberReader<Values>): NoInfer<Input>;
    /** The form field that shows the errors of an input path, where their names differ. */
    fieldsByPath?: Record<string, FieldPath<NoInfer<Values>>>;
    /** A rejection is shown under the fields that it names, or above the submit button. */
    onSubmit(input: Input): Promise<unknown>;
}

export interface EntryForm<
    Values extends FieldValues,
> extends UseFormReturn<Values> {
    /** Resolves to true if the entry was saved. A call during another is ignored. */
    submitForm(): Promise<boolean>;
}

/** Holds an error that belongs to no field. */
export const FORM_ERROR_NAME = 'formError';

function listIssues(error: unknown): ValidationIssue[] {
    return (error instanceof DomainError && error.details.issues) || [];
}

/** react-hook-form, validated by the domain's schema and rules. */
export function useEntryForm<Values extends FieldValues, Input>({
    defaultValues,
    schema,
    buildInput,
    fieldsByPath,
    onSubmit,
}: EntryFormOptions<Values, Input>): EntryForm<Values> {
    const formatter = useFormatter();
    const isSubmittingRef = useRef(false);

    function parseValues(values: Values): {
        input?: Input;
        issues: ValidationIssue[];
    } {
        const issues: ValidationIssue[] = [];
        const readNumber = (name: string): number => {
            const result = parseDecimalInput(
                get(values, name) as string,
                formatter.locale,
            );
            if ('value' in result) return result.value;
            issues.push({
                path: name,
                code: result.errorCode,
                message: `${name} must be a number`,
            });
            return 0;
        };
        const readOptionalNumber = (name: string): number | null =>
            (get(values, name) as string).trim() ? readNumber(name) : null;
        try {
            return {
                input: parseInput(
                    schema,
                    buildInput(values, { readNumber, readOptionalNumber }),
                ),
                issues,
            };
        } catch (error) {
            if (listIssues(error).length === 0) throw error;
            return { issues: [...issues, ...listIssues(error)] };
        }
    }

    /** Maps each field to the message of its first issue. */
    function describeIssues(
        values: Values,
        issues: ValidationIssue[],
    ): Map<string, string> {
        const messages = new Map<string, string>();
        for (const issue of issues) {
            const path = issue.path.replace(/\[(\d+)\]/g, '.$1');
            const field =
                fieldsByPath?.[path] ??
                fieldsByPath?.[path.replace(/\..*/, '')] ??
                path;
            const name =
                get(values, field) === undefined ? FORM_ERROR_NAME : field;
            if (!messages.has(name))
                messages.set(name, describeIssue(formatter, issue));
        }
        return messages;
    }

    const form = useForm<Values>({
        defaultValues: defaultValues as DefaultValues<Values>,
        resolver(values) {
            const errors: FieldErrors<Values> = {};
            for (const [name, message] of describeIssues(
                values,
                parseValues(values).issues,
            ))
                set(errors, name, { type: 'validate', message });
            return Object.keys(errors).length > 0
                ? { values: {}, errors }
                : { values, errors: {} };
        },
    });

    async function submitForm(): Promise<boolean> {
        if (isSubmittingRef.current) return false;
        isSubmittingRef.current = true;
        let isSaved = false;
        try {
            await form.handleSubmit(async (values) => {
                await onSubmit(parseValues(values).input as Input);
                isSaved = true;
            })();
        } catch (error) {
            const messages = describeIssues(
                form.getValues(),
                listIssues(error),
            );
            if (messages.size === 0)
                messages.set(FORM_ERROR_NAME, describeError(formatter, error));
            [...messages].forEach(([name, message], index) =>
                form.setError(
                    name as FieldPath<Values>,
                    { message },
                    { shouldFocus: index === 0 },
                ),
            );
        }
        isSubmittingRef.current = false;
        return isSaved;
    }

    return { ...form, submitForm };
}
