import { useEffect, useRef } from 'react';
import { create } from 'zustand';

export interface Action {
    label: string;
    /** May return a promise; its rejection is shown as a toast. */
    onPress(): unknown;
}

type Toast = { id: number; action?: Action } & (
    { text: string } | { error: unknown }
);

interface Confirmation {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

interface FeedbackState {
    toast: Toast | null;
    confirmation:
        (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
    openDialogCount: number;
    /** The focused screen has a floating button or a footer, which a toast must not cover. */
    hasBottomControls: boolean;
}

export const useFeedbackStore = create<FeedbackState>(() => ({
    toast: null,
    confirmation: null,
    openDialogCount: 0,
    hasBottomControls: false,
}));

let toastCount = 0;

export function showToast(text: string, action?: Action): void {
    useFeedbackStore.setState({ toast: { id: ++toastCount, text, action } });
}

export function showErrorToast(error: unknown): void {
    useFeedbackStore.setState({ toast: { id: ++toastCount, error } });
}

/** Removes a toast that has an action, which could be tapped in place of a control beneath it. */
export function dismissActionToast(): void {
    if (useFeedbackStore.getState().toast?.action)
        useFeedbackStore.setState({ toast: null });
}

/** Asks in a dialog; resolves to false if the user cancels. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
    useFeedbackStore.getState().confirmation?.resolve(false);
    return new Promise((resolve) =>
        useFeedbackStore.setState({
            confirmation: { ...confirmation, resolve },
        }),
    );
}

/** Returns a `confirmAction` whose open dialog is cancelled when `subjectKey` changes or the caller unmounts. */
export function useConfirmAction(subjectKey: string): typeof confirmAction {
    const openCountRef = useRef(0);
    useEffect(
        () => () => {
            if (openCountRef.current === 0) return;
            useFeedbackStore.getState().confirmation?.resolve(false);
            useFeedbackStore.setState({ confirmation: null });
        },
        [subjectKey],
    );
    return (confirmation) => {
        openCountRef.current++;
        return confirmAction(confirmation).finally(
            () => openCountRef.current--,
        );
    };
}
