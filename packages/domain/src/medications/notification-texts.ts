import type { NotificationText } from '../notifications/notification';
import type { LocalTime } from '../time/local-date';
import type { MarkState } from './records';

export function buildMissedText(time: LocalTime): NotificationText {
    return {
        en: {
            title: 'Missed dose',
            body: `A dose due at ${time} was not recorded. Ask before giving it.`,
        },
        he: {
            title: 'מנה הוחמצה',
            body: `מנה של ${time} לא נרשמה. יש לברר לפני שנותנים.`,
        },
        ar: {
            title: 'جرعة فائتة',
            body: `لم تُسجَّل جرعة الساعة ${time}. يُرجى السؤال قبل إعطائها.`,
        },
        ru: {
            title: 'Приём не отмечен',
            body: `Приём в ${time} не отмечен. Уточните, прежде чем давать лекарство.`,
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
    time: LocalTime,
): NotificationText {
    return state === 'given'
        ? {
              en: {
                  title: 'Dose given',
                  body: `A dose for ${time} was recorded as given.`,
              },
              he: { title: 'מנה ניתנה', body: `נרשם שמנה של ${time} ניתנה.` },
              ar: {
                  title: 'أُعطيت جرعة',
                  body: `سُجِّل إعطاء جرعة الساعة ${time}.`,
              },
              ru: {
                  title: 'Лекарство дано',
                  body: `Дано лекарство, назначенное на ${time}.`,
              },
          }
        : {
              en: {
                  title: 'Dose skipped',
                  body: `A dose for ${time} was recorded as skipped.`,
              },
              he: {
                  title: 'דילוג על מנה',
                  body: `נרשם דילוג על מנה של ${time}.`,
              },
              ar: {
                  title: 'تم تخطي جرعة',
                  body: `سُجِّل تخطي جرعة الساعة ${time}.`,
              },
              ru: {
                  title: 'Приём пропущен',
                  body: `Приём в ${time} отмечен как пропущенный.`,
              },
          };
}

export function buildCorrectionText({
    time,
    state,
    doseCount,
    hasOtherMissedDose,
}: {
    time: LocalTime;
    /** Named only when `doseCount` is 1. */
    state: MarkState;
    doseCount: number;
    hasOtherMissedDose?: boolean;
}): NotificationText {
    const marked = buildMarkedText(state, time);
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
                      body: `${doseCount} doses for ${time} are now recorded.`,
                  },
                  he: {
                      title: 'תיקון: נרשמו מנות',
                      body: `נרשמו ${doseCount} מנות של ${time}.`,
                  },
                  ar: {
                      title: 'تصحيح: سُجِّلت جرعات',
                      body: `سُجِّلت ${doseCount} من جرعات الساعة ${time}.`,
                  },
                  ru: {
                      title: 'Уточнение: лекарства отмечены',
                      body: `Приём в ${time}, отмечено лекарств: ${doseCount}.`,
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

export function buildDuplicateText(time: LocalTime): NotificationText {
    return {
        en: {
            title: 'A dose may have been given twice',
            body: `Two people recorded the same ${time} dose as given. Check every dose of that time with them now.`,
        },
        he: {
            title: 'ייתכן שמנה ניתנה פעמיים',
            body: `שני אנשים רשמו שנתנו את אותה מנה של ${time}. יש לברר איתם עכשיו לגבי כל המנות של אותה שעה.`,
        },
        ar: {
            title: 'ربما أُعطيت جرعة مرتين',
            body: `سجّل شخصان إعطاء جرعة الساعة ${time} نفسها. يُرجى مراجعة كل جرعات هذا الموعد معهما الآن.`,
        },
        ru: {
            title: 'Возможно, лекарство дали дважды',
            body: `Два человека отметили «Дано» для одного приёма в ${time}. Срочно сверьте с ними все лекарства этого приёма.`,
        },
    };
}

export function buildDuplicateCorrectionText(
    time: LocalTime,
): NotificationText {
    return {
        en: {
            title: 'Correction: a mark was undone',
            body: `No ${time} dose is recorded as given twice any more.`,
        },
        he: {
            title: 'תיקון: סימון בוטל',
            body: `כבר אין מנה של ${time} שרשום שניתנה פעמיים.`,
        },
        ar: {
            title: 'تصحيح: أُلغي تسجيل',
            body: `لم تعد أي من جرعات الساعة ${time} مسجَّلة مرتين.`,
        },
        ru: {
            title: 'Уточнение: отметка отменена',
            body: `У приёма в ${time} больше нет двойных отметок.`,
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
            body: `موعد الساعة ${time}، عدد الجرعات: ${doseCount}. يُرجى التحقق في مارفا قبل الإعطاء.`,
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
