import { useState, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { ChoiceDialog } from '../../components/ui/ChoiceDialog';
import { IconButton } from '../../components/ui/IconButton';
import { useFormatter } from '../../i18n/use-formatter';
import type { Action } from '../../stores/feedback-store';

export function ThreadMenu({ actions }: { actions: Action[] }): ReactNode {
    const { t } = useFormatter();
    const [isOpen, setIsOpen] = useState(false);
    const closeMenu = (): void => setIsOpen(false);
    return (
        <>
            <IconButton
                icon='ellipsis-horizontal'
                label={t('chat.options')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <ChoiceDialog title={t('chat.options')} onDismiss={closeMenu}>
                    {actions.map(({ label, onPress }) => (
                        <Button
                            key={label}
                            isCompact
                            variant='outline'
                            label={label}
                            onPress={() => {
                                closeMenu();
                                return onPress();
                            }}
                        />
                    ))}
                </ChoiceDialog>
            )}
        </>
    );
}
