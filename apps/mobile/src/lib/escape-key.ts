/** A phone has no Escape key; the navigator and Paper handle Android's back button. */
export function useEscapeKey(_onEscape: (() => void) | undefined): void {}
