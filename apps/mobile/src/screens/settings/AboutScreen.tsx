import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { version } from '../../../package.json';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { BrandMark } from '../../components/ui/BrandMark';
import { Card, ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useFormatter } from '../../i18n/use-formatter';

const CREDIT_GROUPS = ['fonts', 'icons', 'holidays'] as const;

/** Name, licence and home page. */
const CREDITS = {
    fonts: [
        [
            'Inter',
            'SIL Open Font License 1.1',
            'https://fonts.google.com/specimen/Inter',
        ],
        [
            'Heebo',
            'SIL Open Font License 1.1',
            'https://fonts.google.com/specimen/Heebo',
        ],
        [
            'IBM Plex Sans Arabic',
            'SIL Open Font License 1.1',
            'https://github.com/IBM/plex',
        ],
    ],
    icons: [
        ['Ionicons', 'MIT License', 'https://ionic.io/ionicons'],
        [
            'Material Design Icons',
            'Apache License 2.0',
            'https://pictogrammers.com/library/mdi/',
        ],
    ],
    holidays: [
        [
            'date-holidays, Wikipedia',
            'CC BY-SA 4.0, CC BY-SA 3.0',
            'https://github.com/commenthol/date-holidays',
        ],
    ],
} as const;

export function AboutScreen(): ReactNode {
    const { t } = useFormatter();
    return (
        <Screen title={t('settings.about')} syncBanners='none'>
            <Card style={{ alignItems: 'center', gap: 4 }}>
                <BrandMark size={64} />
                <AppText variant='headline'>{t('common.appName')}</AppText>
                <AppText variant='caption' selectable>
                    {t('settings.version', { version })}
                </AppText>
            </Card>
            {CREDIT_GROUPS.map((group) => (
                <Section key={group} title={t(`settings.credits.${group}`)}>
                    <ListCard>
                        {CREDITS[group].map(([name, licence, url]) => (
                            <ListRow
                                key={name}
                                title={name}
                                subtitle={licence}
                                onPress={() => Linking.openURL(url)}
                            />
                        ))}
                    </ListCard>
                </Section>
            ))}
        </Screen>
    );
}
