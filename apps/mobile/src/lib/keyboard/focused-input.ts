import { TextInput, type ScrollView } from 'react-native';

const SCROLL_MARGIN = 12;

/** Call it when `scrollView` gets shorter: iOS leaves the focused input below its new end. */
export function revealFocusedInput(scrollView: ScrollView): void {
    const input = TextInput.State.currentlyFocusedInput();
    const frame = scrollView.getNativeScrollRef();
    if (!input || !frame) return;
    frame.measureInWindow((_frameLeft, frameTop, _frameWidth, frameHeight) =>
        input.measureInWindow((_left, top, _width, height) => {
            if (top + height <= frameTop + frameHeight) return;
            // `measureLayout` ignores the scroll offset, and reports nothing for an input outside `frame`.
            input.measureLayout(frame, (_contentLeft, contentTop) =>
                scrollView.scrollTo({
                    y: contentTop + height + SCROLL_MARGIN - frameHeight,
                }),
            );
        }),
    );
}
