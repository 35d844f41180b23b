import { AppText } from '@marva/mobile/src/components/ui/AppText';
import { Button } from '@marva/mobile/src/components/ui/Button';
import { Card } from '@marva/mobile/src/components/ui/Card';
import type {
    BillingService,
    PurchaseResult,
} from '@marva/mobile/src/lib/billing';
import { useLocaleStore } from '@marva/mobile/src/stores/locale-store';
import { lightTheme } from '@marva/mobile/src/styles/theme';
import type { ComponentType, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';

const LABELS = {
    en: {
        title: 'Test store',
        message: 'Nothing is charged. Choose how this purchase ends.',
        succeed: 'Pay',
        fail: 'Fail the payment',
        cancel: 'Cancel the purchase',
    },
    he: {
        title: 'חנות בדיקה',
        message: 'אין חיוב. איך הרכישה תסתיים?',
        succeed: 'תשלום',
        fail: 'כישלון בתשלום',
        cancel: 'ביטול הרכישה',
    },
    ar: {
        title: 'متجر تجريبي',
        message: 'لن يُخصم أي مبلغ. كيف تنتهي عملية الشراء؟',
        succeed: 'دفع',
        fail: 'فشل الدفع',
        cancel: 'إلغاء الشراء',
    },
    ru: {
        title: 'Тестовый магазин',
        message: 'Деньги не списываются. Выберите исход покупки.',
        succeed: 'Оплатить',
        fail: 'Ошибка оплаты',
        cancel: 'Отменить покупку',
    },
};

const styles = StyleSheet.create({
    backdrop: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: lightTheme.palette.backdrop,
    },
    dialog: { width: '86%', maxWidth: 360, padding: 20 },
});

const usePendingPurchase = create<{ resolve?(result: PurchaseResult): void }>(
    () => ({}),
);

export const fakeBilling: BillingService = {
    isAvailable: true,
    purchase: () =>
        new Promise((resolve) => usePendingPurchase.setState({ resolve })),
};

function StoreDialog(): ReactNode {
    const labels = LABELS[useLocaleStore((state) => state.locale)];
    const { resolve } = usePendingPurchase();
    if (!resolve) return null;
    const finishPurchase = (result: PurchaseResult): void => {
        usePendingPurchase.setState({ resolve: undefined });
        resolve(result);
    };
    const cancelPurchase = (): void => finishPurchase({ error: 'cancelled' });
    return (
        <Modal
            transparent
            aria-label={labels.title}
            onRequestClose={cancelPurchase}
        >
            <View style={styles.backdrop}>
                <Card style={styles.dialog}>
                    <AppText variant='title' isCentered>
                        {labels.title}
                    </AppText>
                    <AppText color='secondary' isCentered>
                        {labels.message}
                    </AppText>
                    <Button
                        isCompact
                        label={labels.succeed}
                        onPress={() =>
                            finishPurchase({
                                purchaseId: `test-${createUuid()}`,
                            })
                        }
                    />
                    <Button
                        isCompact
                        variant='outline'
                        tone='danger'
                        testID='fail-payment'
                        label={labels.fail}
                        onPress={() => finishPurchase({ error: 'failed' })}
                    />
                    <Button
                        isCompact
                        variant='outline'
                        label={labels.cancel}
                        onPress={cancelPurchase}
                    />
                </Card>
            </View>
        </Modal>
    );
}

/** Draws the dialog of `fakeBilling` outside `App`, as the system draws a store's. */
export function withFakeStore(App: ComponentType): ComponentType {
    return function AppWithFakeStore(): ReactNode {
        return (
            <>
                <App />
                <ThemeProvider theme={lightTheme}>
                    <StoreDialog />
                </ThemeProvider>
            </>
        );
    };
}
