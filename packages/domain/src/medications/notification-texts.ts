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
            body: `מנה של ${time} לא נרשמה. יש לברר לפני המתן.`,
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
        body: 'מנות מימים קודמים לא נרשמו. יש לברר לפני המתן.',
    },
    ar: {
        title: 'جرعات فائتة',
        body: 'لم تُسجَّل جرعات من أيام سابقة. يُرجى السؤال قبل إعطائها.',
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
                  body: `Приём в ${time} отмечен: лекарство дано.`,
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

export function buildCorrectionText(
    state: MarkState,
    time: LocalTime,
    hasOtherMissedDose: boolean,
): NotificationText {
    const { en, he, ar, ru } = buildMarkedText(state, time);
    const buildBody = (body: string, suffix: string): string =>
        hasOtherMissedDose ? `${body} ${suffix}` : body;
    return {
        en: {
            title: 'Correction: dose recorded',
            body: buildBody(en.body, 'Another is still not recorded.'),
        },
        he: {
            title: 'תיקון: המנה נרשמה',
            body: buildBody(he.body, 'מנה אחרת עדיין לא נרשמה.'),
        },
        ar: {
            title: 'تصحيح: سُجِّلت الجرعة',
            body: buildBody(ar.body, 'هناك جرعة أخرى لم تُسجَّل بعد.'),
        },
        ru: {
            title: 'Уточнение: приём отмечен',
            body: buildBody(ru.body, 'Другое лекарство пока не отмечено.'),
        },
    };
}

export function buildDuplicateText(time: LocalTime): NotificationText {
    return {
        en: {
            title: 'A dose may have been given twice',
            body: `Two people recorded the same ${time} dose as given. Check with them now.`,
        },
        he: {
            title: 'ייתכן שמנה ניתנה פעמיים',
            body: `שני אנשים רשמו שנתנו את אותה מנה של ${time}. יש לברר איתם עכשיו.`,
        },
        ar: {
            title: 'ربما أُعطيت جرعة مرتين',
            body: `سجّل شخصان إعطاء جرعة الساعة ${time} نفسها. يُرجى التحقق منهما الآن.`,
        },
        ru: {
            title: 'Возможно, лекарство дали дважды',
            body: `Два человека отметили один и тот же приём в ${time}. Свяжитесь с ними сейчас.`,
        },
    };
}

export function buildReminderText(
    time: LocalTime,
    doseCount: number,
): NotificationText {
    return {
        en: {
            title: 'Time for medication',
            body: `Doses due at ${time}: ${doseCount}. Check Marva before giving.`,
        },
        he: {
            title: 'הגיע זמן התרופות',
            body: `מנות לשעה ${time}: ${doseCount}. יש לבדוק במרווה לפני המתן.`,
        },
        ar: {
            title: 'حان وقت الدواء',
            body: `جرعات الساعة ${time}: ${doseCount}. يُرجى التحقق في مارفا قبل الإعطاء.`,
        },
        ru: {
            title: 'Пора дать лекарства',
            body: `Лекарств на ${time}: ${doseCount}. Сначала проверьте отметки в Марве.`,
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
