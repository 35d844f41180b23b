import type { ComponentProps, ReactNode } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { AppDialog } from './AppDialog';
import { Button } from './Button';

/** A dialog in which a choice applies at once, so its only button is Cancel. */
export function ChoiceDialog({
    children,
    ...props
}: ComponentProps<typeof AppDialog>): ReactNode {
    const { t } = useFormatter();
    return (
        <AppDialog {...props}>
            {children}
            <Button
                variant='text'
                label={t('common.cancel')}
                onPress={props.onDismiss}
            />
        </AppDialog>
    );
}
