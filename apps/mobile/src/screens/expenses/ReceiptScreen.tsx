import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { getContentStyle, Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { LoadingCard, MessageCard } from '../../components/ui/MessageCard';
import { useReceiptSource } from '../../features/expenses/queries';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { ReceiptImage } from './ReceiptImage';

const ZOOM_SCALE = 2.5;

export function ReceiptScreen({ params }: ScreenProps<'Receipt'>): ReactNode {
    const { t, joinParts, formatMoney, formatDate } = useFormatter();
    const expense = useRecord('expense', params.id);
    const source = useReceiptSource(expense);
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
        'loading',
    );
    const [viewport, setViewport] = useState({ width: 0, height: 0 });
    const [image, setImage] = useState({ width: 1, height: 1 });
    const [isZoomed, setIsZoomed] = useState(false);
    if (!expense || !source)
        return <MissingRecord title={t('expenses.receipt')} />;

    const scale =
        Math.min(viewport.width / image.width, viewport.height / image.height) *
        (isZoomed ? ZOOM_SCALE : 1);
    return (
        <Screen
            title={t('expenses.receipt')}
            subtitle={joinParts(
                formatMoney(expense.amount, expense.currency),
                formatDate(expense.date),
            )}
            actions={
                status === 'loaded' && (
                    <IconButton
                        icon={
                            isZoomed
                                ? 'magnify-minus-outline'
                                : 'magnify-plus-outline'
                        }
                        label={t(
                            isZoomed ? 'expenses.zoomOut' : 'expenses.zoomIn',
                        )}
                        onPress={() => setIsZoomed(!isZoomed)}
                    />
                )
            }
            syncBanners='none'
            hasOwnScroll
        >
            <View
                style={StyleSheet.absoluteFill}
                onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
            >
                {status !== 'failed' && viewport.width > 0 && (
                    <ScrollView tabIndex={0} maximumZoomScale={ZOOM_SCALE}>
                        <ScrollView
                            tabIndex={0}
                            horizontal
                            scrollEnabled={isZoomed}
                        >
                            <ReceiptImage
                                source={source}
                                contentFit='contain'
                                allowDownscaling={false}
                                style={{
                                    width: Math.max(
                                        viewport.width,
                                        image.width * scale,
                                    ),
                                    height: Math.max(
                                        viewport.height,
                                        image.height * scale,
                                    ),
                                }}
                                onLoad={(event) => {
                                    setImage(event.source);
                                    setStatus('loaded');
                                }}
                                onError={() => setStatus('failed')}
                            />
                        </ScrollView>
                    </ScrollView>
                )}
            </View>
            {status !== 'loaded' && (
                <View style={getContentStyle()}>
                    {status === 'loading' ? (
                        <LoadingCard />
                    ) : (
                        <MessageCard
                            icon='cloud-offline-outline'
                            tone='neutral'
                            title={t('common.loadFailed')}
                            message={t('common.errors.connection')}
                            actions={[
                                {
                                    label: t('common.retry'),
                                    onPress: () => setStatus('loading'),
                                },
                            ]}
                        />
                    )}
                </View>
            )}
        </Screen>
    );
}
