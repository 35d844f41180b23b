import { TextInput } from 'react-native';
import { revealFocusedInput } from './focused-input';

const FRAME = { top: 120, height: 300 };
const INPUT_HEIGHT = 48;

test.each([
    { contentTop: 100, scrollOffset: 0, expectedOffsets: [] },
    { contentTop: 400, scrollOffset: 0, expectedOffsets: [160] },
    { contentTop: 400, scrollOffset: 140, expectedOffsets: [160] },
    { contentTop: 400, scrollOffset: 300, expectedOffsets: [] },
])(
    'an input at $contentTop with the offset $scrollOffset scrolls to $expectedOffsets',
    ({ contentTop, scrollOffset, expectedOffsets }) => {
        jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
            measureInWindow: (report) =>
                report(
                    0,
                    FRAME.top + contentTop - scrollOffset,
                    350,
                    INPUT_HEIGHT,
                ),
            measureLayout: (_frame, report) => report(0, contentTop),
        });
        const offsets = [];
        revealFocusedInput({
            getNativeScrollRef: () => ({
                measureInWindow: (report) =>
                    report(0, FRAME.top, 390, FRAME.height),
            }),
            scrollTo: ({ y }) => offsets.push(y),
        });
        expect(offsets).toEqual(expectedOffsets);
    },
);
