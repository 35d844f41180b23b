import type { Locale } from '../locales';
import type { NotificationRequest } from '../notifications/notification';
import type { MutationContext } from '../sync/mutation';

const TITLES = {
    added: {
        en: 'Medication added',
        he: 'תוספת לרשימת התרופות',
        ar: 'إضافة إلى قائمة الأدوية',
        ru: 'Новое в списке лекарств',
    },
    changed: {
        en: 'Medication changed',
        he: 'שינוי בתרופה',
        ar: 'عُدّل دواء',
        ru: 'Назначение изменено',
    },
    paused: {
        en: 'Medication paused',
        he: 'טיפול תרופתי הושהה',
        ar: 'أُوقف علاج مؤقتًا',
        ru: 'Приём поставлен на паузу',
    },
    resumed: {
        en: 'Medication resumed',
        he: 'חידוש טיפול תרופתי',
        ar: 'استُؤنف علاج',
        ru: 'Приём возобновлён',
    },
    stopped: {
        en: 'Medication stopped',
        he: 'תרופה הופסקה',
        ar: 'أُوقف دواء نهائيًا',
        ru: 'Приём лекарства прекращён',
    },
    deleted: {
        en: 'Medication deleted',
        he: 'תרופה נמחקה',
        ar: 'حُذف دواء',
        ru: 'Лекарство удалено',
    },
} satisfies Record<string, Record<Locale, string>>;

export type MedicationChange = keyof typeof TITLES;

/** A setup, "Pause all" and "Resume all" change several medications, so their notification opens the list. */
const COALESCING_MINUTES: Partial<Record<MedicationChange, number>> = {
    added: 60,
    paused: 1,
    resumed: 1,
};

export function buildChangeNotification(
    medicationId: string,
    change: MedicationChange,
    { actor, mutationId }: MutationContext,
): NotificationRequest {
    const { en, he, ar, ru } = TITLES[change];
    const coalescingMinutes = COALESCING_MINUTES[change];
    return {
        category: 'medicationChanged',
        roles: ['admin', 'family', 'caregiver'],
        actorId: actor.id,
        deduplicationKey: `medication.changed:${mutationId}`,
        coalescingMinutes,
        path:
            coalescingMinutes || change === 'deleted'
                ? '/medications'
                : `/medications/${medicationId}`,
        text: {
            en: {
                title: en,
                body: 'Check the list and the pillbox before the next dose.',
            },
            he: {
                title: he,
                body: 'יש לבדוק את הרשימה ואת קופסת התרופות לפני המנה הבאה.',
            },
            ar: {
                title: ar,
                body: 'يُرجى مراجعة القائمة وعلبة الأدوية قبل الجرعة التالية.',
            },
            ru: {
                title: ru,
                body: 'Перед следующим приёмом сверьте список и таблетницу.',
            },
        },
    };
}
