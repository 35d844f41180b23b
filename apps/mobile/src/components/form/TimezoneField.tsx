import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
    describeTimezone,
    searchTimezones,
} from '../../features/circles/timezones';
import { useFormatter } from '../../i18n/use-formatter';
import { AppText } from '../ui/AppText';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Field, type BoundFieldProps } from './Field';
import { TextBox } from './TextBox';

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
    const options = useMemo(
        () =>
            deferredQuery?.trim()
                ? searchTimezones(formatter, deferredQuery)
                : [describeTimezone(formatter, field.value)],
        [formatter, deferredQuery, field.value],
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
                            title={option.name}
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
