import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Field, type BoundFieldProps } from './Field';
import { TextBox } from './TextBox';

/** The timezone list is a separate web bundle, which the app prefetches after its first screen. */
export const TIMEZONES_QUERY = {
    queryKey: ['timezones'],
    queryFn: () => import('../../features/circles/timezones'),
    staleTime: Infinity,
    gcTime: Infinity,
};

/** Holds an IANA timezone name; a tap opens a search. */
export function TimezoneField<Values extends FieldValues>({
    control,
    name,
    ...fieldProps
}: BoundFieldProps<Values>): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { field, fieldState } = useController({ control, name });
    /** Null while the search is closed. */
    const [query, setQuery] = useState<string | null>(null);
    const deferredQuery = useDeferredValue(query);
    const { data: timezones } = useQuery(TIMEZONES_QUERY);
    const timezone: string = field.value;
    const options = useMemo(
        () =>
            timezones && deferredQuery?.trim()
                ? timezones.searchTimezones(formatter, deferredQuery)
                : [{ timezone, location: null }],
        [formatter, timezones, deferredQuery, timezone],
    );
    return (
        <Field {...fieldProps} error={fieldState.error?.message}>
            {query !== null && (
                <TextBox
                    autoFocus
                    autoCorrect={false}
                    icon='search-outline'
                    label={t('circles.searchTimezone')}
                    placeholder={t('circles.searchTimezone')}
                    value={query}
                    onChangeText={setQuery}
                />
            )}
            {options.length === 0 ? (
                <AppText color='secondary'>
                    {t('circles.noTimezoneMatch')}
                </AppText>
            ) : (
                <ListCard>
                    {options.map((option) => (
                        <ListRow
                            key={option.timezone}
                            icon='globe-outline'
                            tone='info'
                            title={formatter.formatTimezone(
                                option.timezone,
                                getNow(),
                            )}
                            subtitle={option.location}
                            onPress={() => {
                                field.onChange(option.timezone);
                                setQuery(query === null ? '' : null);
                            }}
                        />
                    ))}
                </ListCard>
            )}
        </Field>
    );
}
