import { LANGUAGE_TAGS, LOCALES, type Locale } from '../locales';
import type { NotificationText } from '../notifications/notification';
import type { LocalTime } from '../time/local-date';
import { toLocalDate, toLocalDateTime, type Instant } from '../time/zoned-time';
import type { DoseState, MarkState } from './records';

type TimeLabel = Record<Locale, string>;

/** `22:00`, or `22:00 (30 January)` if `instant` is not on the local date of `now`. */
export function buildTimeLabel(
    instant: Instant,
    now: Instant,
    timezone: string,
): TimeLabel {
    const { date, time } = toLocalDateTime(instant, timezone);
    const isToday = date === toLocalDate(now, timezone);
    const formatDate = (locale: Locale): string =>
        new Date(date).toLocaleDateString(LANGUAGE_TAGS[locale], {
            day: 'numeric',
            month: 'long',
            timeZone: 'UTC',
        });
    return Object.fromEntries(
        LOCALES.map((locale) => [
            locale,
            isToday ? time : `${time} (${formatDate(locale)})`,
        ]),
    ) as TimeLabel;
}

export function buildMissedText(time: TimeLabel): NotificationText {
    return {
        en: {
            title: 'Missed dose',
            body: `A dose due at ${time.en} was not recorded. Ask before giving it.`,
        },
        he: {
            title: 'מנה הוחמצה',
            body: `מנה של ${time.he} לא נרשמה. יש לברר לפני שנותנים.`,
        },
        ar: {
            title: 'جرعة فائتة',
            body: `لم تُسجَّل جرعة الساعة ${time.ar}. يُرجى السؤال قبل إعطائها.`,
        },
        ru: {
            title: 'Приём не отмечен',
            body: `Приём в ${time.ru} не отмечен. Уточните, прежде чем давать лекарство.`,
        },
    };
}

export const EARLIER_MISSED_TEXT: NotificationText = {
    en: {
        title: 'Missed doses',
        body: 'Doses on earlier days were not recorded. Ask before giving any.',
    },
    he: {
        title: 'מנות הוחמצו',
        body: 'מנות מימים קודמים לא נרשמו. יש לברר לפני שנותנים.',
    },
    ar: {
        title: 'جرعات فائتة',
        body: 'لم تُسجَّل جرعات من أيام سابقة. يُرجى السؤال قبل إعطاء أي جرعة.',
    },
    ru: {
        title: 'Приёмы не отмечены',
        body: 'Приёмы за прошлые дни не отмечены. Уточните, прежде чем давать лекарство.',
    },
};

export function buildMarkedText(
    state: MarkState,
    time: TimeLabel,
): NotificationText {
    return state === 'given'
        ? {
              en: {
                  title: 'Dose given',
                  body: `A dose for ${time.en} was recorded as given.`,
              },
              he: {
                  title: 'מנה ניתנה',
                  body: `נרשם שניתנה מנה של ${time.he}.`,
              },
              ar: {
                  title: 'أُعطيت جرعة',
                  body: `سُجِّل إعطاء جرعة الساعة ${time.ar}.`,
              },
              ru: {
                  title: 'Лекарство дано',
                  body: `Дано лекарство, назначенное на ${time.ru}.`,
              },
          }
        : {
              en: {
                  title: 'Dose skipped',
                  body: `A dose for ${time.en} was recorded as skipped.`,
              },
              he: {
                  title: 'דילוג על מנה',
                  body: `נרשם דילוג על מנה של ${time.he}.`,
              },
              ar: {
                  title: 'تم تخطي جرعة',
                  body: `سُجِّل تخطي جرعة الساعة ${time.ar}.`,
              },
              ru: {
                  title: 'Отмечен пропуск',
                  body: `Приём в ${time.ru} решили пропустить.`,
              },
          };
}

export function buildAsNeededText(time: TimeLabel): NotificationText {
    const { en, he, ar, ru } = buildMarkedText('given', time);
    return {
        en: { ...en, body: `An as-needed dose was given at ${time.en}.` },
        he: { ...he, body: `מנה לפי הצורך ניתנה ב־${time.he}.` },
        ar: { ...ar, body: `أُعطيت جرعة عند الحاجة الساعة ${time.ar}.` },
        ru: { ...ru, body: `Лекарство по необходимости дано в ${time.ru}.` },
    };
}

export function buildUndoneText(
    state: MarkState,
    time: TimeLabel,
): NotificationText {
    const isGiven = state === 'given';
    return {
        en: {
            title: 'A mark was undone',
            body: `A dose for ${time.en} is no longer recorded as ${state}. Ask before giving it.`,
        },
        he: {
            title: 'סימון בוטל',
            body: `בוטל הסימון ״${isGiven ? 'ניתנה' : 'דילוג'}״ למנה של ${time.he}. יש לברר לפני שנותנים.`,
        },
        ar: {
            title: 'أُلغي تسجيل',
            body: `أُلغي تسجيل ${isGiven ? 'إعطاء' : 'تخطي'} جرعة الساعة ${time.ar}. يُرجى السؤال قبل إعطائها.`,
        },
        ru: {
            title: 'Отметка снята',
            body: `С приёма в ${time.ru} снята отметка «${isGiven ? 'Дано' : 'Пропуск'}». Уточните, прежде чем давать лекарство.`,
        },
    };
}

export function buildAsNeededUndoneText(time: TimeLabel): NotificationText {
    const { en, he, ar, ru } = buildUndoneText('given', time);
    return {
        en: {
            ...en,
            body: `The as-needed dose at ${time.en} is no longer recorded.`,
        },
        he: { ...he, body: `בוטל הרישום של המנה לפי הצורך מ־${time.he}.` },
        ar: { ...ar, body: `أُلغي تسجيل جرعة عند الحاجة الساعة ${time.ar}.` },
        ru: {
            ...ru,
            body: `Снята отметка о лекарстве по необходимости в ${time.ru}.`,
        },
    };
}

export function buildCorrectionText({
    time,
    states,
    hasOtherMissedDose,
}: {
    time: TimeLabel;
    /** One per marked dose. */
    states: DoseState[];
    hasOtherMissedDose?: boolean;
}): NotificationText {
    const doseCount = states.length;
    const skippedCount = states.filter((state) => state === 'skipped').length;
    const marked = buildMarkedText(
        skippedCount > 0 ? 'skipped' : 'given',
        time,
    );
    const formatCounts = (givenLabel: string, skippedLabel: string): string =>
        skippedCount > 0
            ? ` ${givenLabel}: ${doseCount - skippedCount}. ${skippedLabel}: ${skippedCount}.`
            : '';
    const { en, he, ar, ru } =
        doseCount === 1
            ? {
                  en: { ...marked.en, title: 'Correction: dose recorded' },
                  he: { ...marked.he, title: 'תיקון: המנה נרשמה' },
                  ar: { ...marked.ar, title: 'تصحيح: سُجِّلت الجرعة' },
                  ru: { ...marked.ru, title: 'Уточнение: приём отмечен' },
              }
            : {
                  en: {
                      title: 'Correction: doses recorded',
                      body: `${doseCount} doses for ${time.en} are now recorded.${formatCounts('Given', 'Skipped')}`,
                  },
                  he: {
                      title: 'תיקון: נרשמו מנות',
                      body: `נרשמו ${doseCount} מנות של ${time.he}.${formatCounts('ניתנו', 'דילוג')}`,
                  },
                  ar: {
                      title: 'تصحيح: سُجِّلت جرعات',
                      body: `سُجِّلت ${doseCount} من جرعات الساعة ${time.ar}.${formatCounts('أُعطيت', 'تخطٍّ')}`,
                  },
                  ru: {
                      title: 'Уточнение: лекарства отмечены',
                      body: `Приём в ${time.ru}, отмечено лекарств: ${doseCount}.${formatCounts('Дано', 'Пропуск')}`,
                  },
              };
    const appendWarning = (text: typeof en, warning: string): typeof en =>
        hasOtherMissedDose
            ? { ...text, body: `${text.body} ${warning}` }
            : text;
    return {
        en: appendWarning(en, 'Another is still not recorded.'),
        he: appendWarning(he, 'מנה אחרת עדיין לא נרשמה.'),
        ar: appendWarning(ar, 'هناك جرعة أخرى لم تُسجَّل بعد.'),
        ru: appendWarning(ru, 'Другое лекарство пока не отмечено.'),
    };
}

export function buildDuplicateText(time: TimeLabel): NotificationText {
    return {
        en: {
            title: 'A dose may have been given twice',
            body: `Two people recorded the same ${time.en} dose as given. Check every dose of that time with them now.`,
        },
        he: {
            title: 'ייתכן שאותה מנה ניתנה פעמיים',
            body: `שני אנשים רשמו שנתנו את אותה מנה של ${time.he}. יש לברר איתם עכשיו לגבי כל המנות של אותה שעה.`,
        },
        ar: {
            title: 'ربما أُعطيت جرعة مرتين',
            body: `سجّل شخصان إعطاء جرعة الساعة ${time.ar} نفسها. يُرجى مراجعة كل جرعات هذا الوقت معهما الآن.`,
        },
        ru: {
            title: 'Возможно, лекарство дали дважды',
            body: `Два человека отметили «Дано» для одного приёма в ${time.ru}. Срочно сверьте с ними все лекарства этого приёма.`,
        },
    };
}

export function buildDuplicateCorrectionText(
    time: TimeLabel,
): NotificationText {
    return {
        en: {
            title: 'Correction: a mark was undone',
            body: `No ${time.en} dose is recorded as given twice any more.`,
        },
        he: {
            title: 'תיקון: סימון בוטל',
            body: `כבר אין מנה של ${time.he} שרשום שניתנה פעמיים.`,
        },
        ar: {
            title: 'تصحيح: أُلغي تسجيل',
            body: `لم تعد أي من جرعات الساعة ${time.ar} مسجَّلة مرتين.`,
        },
        ru: {
            title: 'Уточнение: отметка снята',
            body: `У приёма в ${time.ru} больше нет двойных отметок.`,
        },
    };
}

export function buildReminderText(
    time: LocalTime,
    doseCount: number,
): NotificationText {
    const isSingle = doseCount === 1;
    return {
        en: {
            title: 'Time for medication',
            body: `${isSingle ? '1 dose is' : `${doseCount} doses are`} due at ${time}. Check Marva before giving.`,
        },
        he: {
            title: 'הגיע זמן התרופות',
            body: `${isSingle ? 'מנה אחת' : `${doseCount} מנות`} לשעה ${time}. יש לבדוק במרווה לפני שנותנים.`,
        },
        ar: {
            title: 'حان وقت الدواء',
            body: `الساعة ${time}، عدد الجرعات: ${doseCount}. يُرجى التحقق في مارفا قبل الإعطاء.`,
        },
        ru: {
            title: 'Пора дать лекарства',
            body: `Приём в ${time}, лекарств: ${doseCount}. Сначала проверьте отметки в Марве.`,
        },
    };
}

export function buildFollowUpText(
    time: LocalTime,
    doseCount: number,
): NotificationText {
    const { en, he, ar, ru } = buildReminderText(time, doseCount);
    return {
        en: { ...en, title: 'Medication not recorded yet' },
        he: { ...he, title: 'התרופות עדיין לא נרשמו' },
        ar: { ...ar, title: 'لم يُسجَّل الدواء بعد' },
        ru: { ...ru, title: 'Приём ещё не отмечен' },
    };
}
