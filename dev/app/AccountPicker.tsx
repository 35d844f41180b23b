import { sendRequest } from '@marva/mobile/src/api/client';
import { Avatar } from '@marva/mobile/src/components/ui/Avatar';
import { ListCard } from '@marva/mobile/src/components/ui/Card';
import { ListRow } from '@marva/mobile/src/components/ui/ListRow';
import { Section } from '@marva/mobile/src/components/ui/Section';
import { useFormatter } from '@marva/mobile/src/i18n/use-formatter';
import type {
    SignInButtonsProps,
    SignInCredential,
} from '@marva/mobile/src/services';
import type { ReactNode } from 'react';
import { v4 as createUuid } from 'uuid';
import { DEMO_ACCOUNTS } from '../accounts';

const LABELS = {
    en: {
        title: 'Sign in with a test account',
        expert: 'Expert',
        newUser: 'New user',
        newUserHint: 'No circles yet',
    },
    he: {
        title: 'כניסה עם חשבון בדיקה',
        expert: 'מומחה/ית',
        newUser: 'חשבון חדש',
        newUserHint: 'עדיין בלי מעגלים',
    },
    ar: {
        title: 'الدخول بحساب تجريبي',
        expert: 'خبير/ة',
        newUser: 'حساب جديد',
        newUserHint: 'بلا دوائر بعد',
    },
    ru: {
        title: 'Вход в тестовый аккаунт',
        expert: 'Эксперт',
        newUser: 'Новый пользователь',
        newUserHint: 'Пока без кругов',
    },
};

async function requestTestCredential(
    subject: string,
    name: string,
): Promise<SignInCredential> {
    const { idToken } = await sendRequest<{ idToken: string }>({
        method: 'POST',
        path: '/dev/id-tokens',
        body: { subject, name },
    });
    return { provider: 'google', idToken };
}

/** Stands in for Apple and Google: one test login per role, and a new account on each tap of the last row. */
export function AccountPicker({ onSignIn }: SignInButtonsProps): ReactNode {
    const { t, locale } = useFormatter();
    const labels = LABELS[locale];
    return (
        <Section title={labels.title}>
            <ListCard>
                {Object.values(DEMO_ACCOUNTS).map(({ subject, name, role }) => (
                    <ListRow
                        key={subject}
                        testID={`sign-in-${role}`}
                        leading={<Avatar name={name} size={40} />}
                        title={name}
                        subtitle={
                            role === 'expert'
                                ? labels.expert
                                : t(`circles.roles.${role}`)
                        }
                        onPress={() =>
                            onSignIn(() => requestTestCredential(subject, name))
                        }
                    />
                ))}
                <ListRow
                    testID='sign-in-new'
                    icon='person-add-outline'
                    title={labels.newUser}
                    subtitle={labels.newUserHint}
                    onPress={() =>
                        onSignIn(() =>
                            requestTestCredential(createUuid(), 'Noa Cohen'),
                        )
                    }
                />
            </ListCard>
        </Section>
    );
}
