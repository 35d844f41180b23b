import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Caches in memory only, so a device retains no receipt after a sign-out or a removal. */
export function ReceiptImage(props: ImageProps): ReactNode {
    return (
        <Image
            cachePolicy='memory'
            accessibilityLabel={useTranslation().t('expenses.receipt')}
            {...props}
        />
    );
}
