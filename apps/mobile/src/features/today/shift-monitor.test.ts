import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import {
    addShiftTarget,
    isTapAfterShift,
    SHIFT_GUARD_MS,
    startShiftMonitor,
} from './shift-monitor';

function createLayout() {
    const createElement = (offsetParent, offsetTop, offsetHeight) => ({
        offsetParent,
        offsetTop,
        offsetHeight,
        scrollTop: 0,
    });
    const scrollView = { ...createElement(null, 80, 700), scrollTop: 300 };
    const content = createElement(scrollView, 0, 1000);
    const button = createElement(content, 500, 44);
    const target = { element: button, subjectKeys: ['a', 'b'] };
    onTestFinished(addShiftTarget(target));
    return { scrollView, content, button, target };
}

beforeEach(() => {
    vi.useFakeTimers();
    const stopMonitor = startShiftMonitor();
    return () => {
        stopMonitor();
        vi.useRealTimers();
    };
});

test.each([
    ['a taller header', true, { scrollView: { offsetTop: 140 } }],
    ['a removed row above', true, { button: { offsetTop: 380 } }],
    ['one more line of text above', false, { button: { offsetTop: 518 } }],
    ['scrolling', false, { scrollView: { scrollTop: 0 } }],
    [
        'an insertion that scroll anchoring compensates',
        false,
        { button: { offsetTop: 620 }, scrollView: { scrollTop: 420 } },
    ],
    ['a removed row below', false, { content: { offsetHeight: 900 } }],
    [
        'a removed row below that clamps the scroll offset',
        true,
        { content: { offsetHeight: 900 }, scrollView: { scrollTop: 200 } },
    ],
    ['a new subject', true, { target: { subjectKeys: ['a', 'c'] } }],
    ['a removed subject', false, { target: { subjectKeys: ['a'] } }],
])('after %s, isTapAfterShift is %s', (_name, expected, patches) => {
    const layout = createLayout();
    vi.advanceTimersByTime(SHIFT_GUARD_MS);
    for (const [name, patch] of Object.entries(patches))
        Object.assign(layout[name], patch);
    expect(isTapAfterShift(layout.target)).toBe(expected);
    vi.advanceTimersByTime(SHIFT_GUARD_MS - 1);
    expect(isTapAfterShift(layout.target)).toBe(expected);
    vi.advanceTimersByTime(1);
    expect(isTapAfterShift(layout.target)).toBe(false);
});

test('the initial layout is no shift, but a target that appears later is', () => {
    const { scrollView, target } = createLayout();
    vi.advanceTimersByTime(100);
    scrollView.offsetTop += 60;
    expect(isTapAfterShift(target)).toBe(false);
    expect(isTapAfterShift(createLayout().target)).toBe(true);
});

test('one more line of large text is a shift unless it follows a tap', () => {
    const { button, target } = createLayout();
    isTapAfterShift(target);
    button.offsetTop += 38;
    expect(isTapAfterShift(target)).toBe(false);
    vi.advanceTimersByTime(SHIFT_GUARD_MS);
    button.offsetTop += 38;
    expect(isTapAfterShift(target)).toBe(true);
});

test('a shift expires without a tap', () => {
    const { button, target } = createLayout();
    vi.advanceTimersByTime(SHIFT_GUARD_MS);
    button.offsetTop += 120;
    vi.advanceTimersByTime(2 * SHIFT_GUARD_MS);
    expect(isTapAfterShift(target)).toBe(false);
});
