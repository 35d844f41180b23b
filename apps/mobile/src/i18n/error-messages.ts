import {
    DomainError,
    type ErrorBody,
    type ValidationIssue,
} from '@marva/domain/errors';
import { ConnectionError } from '../api/http-client';
import { DeviceStorageError } from '../sync/storage';
import type { Formatter } from './formatter';
import { TRANSLATIONS } from './translations';

/** Looks `code` up in the `errors` or `validation` section of each area. Numeric parameters are localized. */
function translateCode(
    { t, formatNumber }: Formatter,
    section: 'errors' | 'validation',
    code: string,
    params: object = {},
): string {
    const keys = Object.keys(TRANSLATIONS.en).map(
        (area) => `${area}.${section}.${code}`,
    );
    const values = Object.entries(params).map(([name, value]) => [
        name,
        typeof value === 'number' && name !== 'count'
            ? formatNumber(value)
            : value,
    ]);
    return t(keys, {
        ...(Object.fromEntries(values) as object),
        defaultValue: t(`common.${section}.unknown`),
    });
}

export function describeIssue(
    formatter: Formatter,
    issue: Pick<ValidationIssue, 'code' | 'params'>,
): string {
    return translateCode(formatter, 'validation', issue.code, issue.params);
}

export function describeErrorBody(
    formatter: Formatter,
    { code, details }: ErrorBody,
): string {
    const issue = details.issues?.[0];
    if (issue) return describeIssue(formatter, issue);
    return translateCode(formatter, 'errors', code, {
        ...details,
        actorName: details.actorName || formatter.t('common.formerMember'),
    });
}

/** Returns what to tell the user about any thrown value. */
export function describeError(formatter: Formatter, error: unknown): string {
    if (error instanceof DomainError)
        return describeErrorBody(formatter, error.toBody());
    if (error instanceof ConnectionError)
        return formatter.t('common.errors.connection');
    if (error instanceof DeviceStorageError)
        return formatter.t('common.errors.deviceStorage');
    return formatter.t('common.errors.unknown');
}
