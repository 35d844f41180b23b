import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Banner } from '../../components/ui/Banner';

/** Magen David Adom. */
const EMERGENCY_NUMBER = '101';

export function EmergencyBanner(): ReactNode {
    const { t } = useTranslation();
    return (
        <Banner
            tone='danger'
            icon='call-outline'
            text={t('chat.notForEmergencies')}
            action={{
                label: t('chat.call', { number: EMERGENCY_NUMBER }),
                onPress: () => Linking.openURL(`tel:${EMERGENCY_NUMBER}`),
            }}
        />
    );
}
