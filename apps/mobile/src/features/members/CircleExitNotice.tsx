import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../stores/feedback-store';
import { useSessionStore } from '../../stores/session-store';

/** Tells the user when a circle leaves their list: they left it, were removed, or it was deleted. */
export function CircleExitNotice(): null {
    const { t } = useTranslation();
    useEffect(
        () =>
            useSessionStore.subscribe(({ session }, previous) => {
                const circles = session?.circles;
                const lostCircle =
                    circles &&
                    previous.session?.circles?.find(
                        ({ id }) => !circles.some((circle) => circle.id === id),
                    );
                if (lostCircle)
                    showToast(
                        t('members.noLongerMember', {
                            name: lostCircle.patientName,
                        }),
                    );
            }),
        [t],
    );
    return null;
}
