import type { ComponentProps, ReactNode } from 'react';
import { AppDialog } from '../../components/ui/AppDialog';
import { Button } from '../../components/ui/Button';
import { useFormatter } from '../../i18n/use-formatter';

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
