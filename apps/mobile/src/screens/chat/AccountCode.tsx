import { formatAccountCode } from '@marva/domain/chat/account-code';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { copyText } from '../../components/ui/copy-text';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import { useSession } from '../../features/auth/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** The code by which an operator finds the signed-in user. */
export function AccountCode(): ReactNode {
    const { t, isolateLtr } = useFormatter();
    const code = formatAccountCode(useSession().user.id);
    return (
        <Card>
            <Row>
                <Column gap={0} isFlexible>
                    <AppText variant='caption'>{t('chat.accountCode')}</AppText>
                    <AppText variant='title' selectable testID='account-code'>
                        {isolateLtr(code)}
                    </AppText>
                </Column>
                <IconButton
                    icon='copy-outline'
                    label={t('common.copy')}
                    onPress={() => copyText(t, code)}
                />
            </Row>
        </Card>
    );
}
