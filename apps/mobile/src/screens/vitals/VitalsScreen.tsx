import { isOwnerOrPermitted } from '@marva/domain/permissions';
import { VITAL_TYPES } from '@marva/domain/vitals/records';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { getContentStyle, Screen } from '../../components/layout/Screen';
import { CardSegment } from '../../components/ui/Card';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { ListRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { PendingPill } from '../../components/ui/Pill';
import {
    useCircle,
    useCurrentMember,
    useMemberNames,
} from '../../features/circles/queries';
import { formatReading } from '../../features/vitals/format';
import { useReadings, type Reading } from '../../features/vitals/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { parseVitalType, VITAL_ICONS } from './vital-types';

function ReadingRow({ reading }: { reading: Reading }): ReactNode {
    const formatter = useFormatter();
    const getMemberName = useMemberNames();
    const canCorrect = isOwnerOrPermitted(
        useCurrentMember(),
        reading.byUser,
        'observations.correctAny',
    );
    return (
        <ListRow
            testID='reading-row'
            title={formatReading(formatter, reading)}
            subtitle={formatter.joinParts(
                formatter.formatDateTime(reading.takenAt),
                getMemberName(reading.byUser),
                reading.correctedAt && formatter.t('vitals.corrected'),
                reading.note,
            )}
            trailing={reading.isPending ? <PendingPill /> : undefined}
            onPress={
                canCorrect
                    ? () => openScreen('CorrectReading', { id: reading.id })
                    : undefined
            }
        />
    );
}

export function VitalsScreen({ params }: ScreenProps<'Vitals'>): ReactNode {
    const { t } = useFormatter();
    const type = parseVitalType(params?.type);
    const readings = useReadings(type);
    const addAction = {
        label: t('vitals.add'),
        onPress: () => openScreen('NewReading', { type }),
    };
    return (
        <Screen
            title={t('vitals.title')}
            subtitle={useCircle().patientName}
            toolbar={
                <ChoiceGroup
                    label={t('vitals.type')}
                    choices={VITAL_TYPES.map((value) => ({
                        value,
                        label: t(`vitals.types.${value}`),
                    }))}
                    selectedValues={[type]}
                    onSelect={(value) => openScreen('Vitals', { type: value })}
                />
            }
            addAction={addAction}
            hasOwnScroll
        >
            <FlatList
                data={readings}
                contentContainerStyle={getContentStyle()}
                ListEmptyComponent={
                    <MessageCard
                        icon={VITAL_ICONS[type]}
                        title={t('vitals.emptyTitle')}
                        actions={[
                            { ...addAction, label: t('vitals.addFirst') },
                        ]}
                    />
                }
                renderItem={({ item, index }) => (
                    <CardSegment
                        isFirst={index === 0}
                        isLast={index === readings.length - 1}
                    >
                        <ReadingRow reading={item} />
                    </CardSegment>
                )}
            />
        </Screen>
    );
}
