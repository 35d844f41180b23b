/**
 * Runs in the page. Lists what a user could not read or tap: text outside the window or its control, text over other
 * text, a word broken across lines, a truncated label, a touch target under 44, and content under a system bar.
 *
 * `labels` are the app's own texts; typed text may be truncated.
 */
export function listLayoutFaults({ insets, labels }) {
    const MIN_TOUCH_SIZE = 44;
    const CONTROL_SELECTOR =
        '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
    const faults = new Set();
    const addFault = (kind, text) =>
        faults.add(`${kind}: ${text.trim().slice(0, 60)}`);

    const root =
        [...document.querySelectorAll('[aria-modal]:not([inert] *)')].at(-1) ??
        document.getElementById('root');
    const isShown = (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[inert], [data-testid=toast]');
    const findScroller = (element, property) =>
        !element || /auto|scroll/.test(getComputedStyle(element)[property])
            ? element
            : findScroller(element.parentElement, property);
    const listLineBoxes = (node, start, end) => {
        const range = new Range();
        range.setStart(node, start);
        range.setEnd(node, end);
        return [...range.getClientRects()].filter(({ width }) => width > 0.5);
    };
    const checkInsets = (element, text) => {
        const scroller = findScroller(element, 'overflowY');
        const { top, bottom } = element.getBoundingClientRect();
        // Scrolling content may pass under a bar, if it can be scrolled clear of it.
        const scrollTop = scroller?.scrollTop ?? 0;
        const scrollRange = scroller
            ? scroller.scrollHeight - scroller.clientHeight
            : 0;
        const frame = scroller?.getBoundingClientRect();
        if (
            Math.max(top + scrollTop, frame?.top ?? -Infinity) <
                insets.top - 1 ||
            Math.min(
                bottom + scrollTop - scrollRange,
                frame?.bottom ?? Infinity,
            ) >
                innerHeight - insets.bottom + 1
        )
            addFault('under a system bar', text);
    };

    const words = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
        const node = walker.currentNode;
        const { parentElement: element, textContent: text } = node;
        if (!text.trim() || !isShown(element) || element.matches('textarea'))
            continue;
        checkInsets(element, text);
        if (
            getComputedStyle(element).overflow !== 'visible' &&
            (element.scrollWidth > element.clientWidth + 1 ||
                element.scrollHeight > element.clientHeight + 8)
        ) {
            if (labels.includes(text)) addFault('truncated', text);
            continue;
        }
        const scroller = findScroller(element, 'overflowY');
        const frame = (
            element.closest(CONTROL_SELECTOR) ?? element.parentElement
        ).getBoundingClientRect();
        for (const { 0: word, index } of text.matchAll(
            /\S{21,}|[\p{L}\p{M}]+|\d+([.,:]\d+)*/gu,
        )) {
            const boxes = listLineBoxes(node, index, index + word.length);
            const width = boxes.reduce((sum, box) => sum + box.width, 0);
            // No layout holds a URL, a compound name or a word that is about as wide as the window.
            if (
                word.length <= 20 &&
                boxes.some(({ top }) => top > boxes[0].top + 8) &&
                width < innerWidth * 0.7
            )
                addFault('broken word', word);
            for (const { left, right, top, height } of boxes) {
                // A font's box is taller than its glyphs.
                const box = {
                    left: left + 1,
                    right: right - 1,
                    top: top + height / 4,
                    bottom: top + (height * 3) / 4,
                };
                words.push({ ...box, word, element, scroller });
                if (
                    (box.left < 0 || box.right > innerWidth) &&
                    !findScroller(element, 'overflowX')
                )
                    addFault('outside the window', text);
                if (
                    box.left < frame.left ||
                    box.right > frame.right ||
                    box.top < frame.top ||
                    box.bottom > frame.bottom
                )
                    addFault('outside its container', text);
            }
        }
    }

    for (const [index, first] of words.entries()) {
        for (const second of words.slice(index + 1)) {
            if (
                first.top < second.bottom &&
                second.top < first.bottom &&
                first.left < second.right &&
                second.left < first.right &&
                first.scroller === second.scroller &&
                first.element !== second.element
            )
                addFault('overlapping', `${first.word}, ${second.word}`);
        }
    }

    for (const control of root.querySelectorAll(CONTROL_SELECTOR)) {
        if (!isShown(control)) continue;
        const name = control.ariaLabel ?? control.textContent;
        const { width, height } = control.getBoundingClientRect();
        if (Math.round(Math.min(width, height)) < MIN_TOUCH_SIZE)
            addFault(
                `touch target of ${Math.round(width)}×${Math.round(height)}`,
                name,
            );
        checkInsets(control, name);
    }
    return [...faults];
}
