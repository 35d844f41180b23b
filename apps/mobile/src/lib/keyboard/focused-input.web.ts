import type { ScrollView } from 'react-native';

export function revealFocusedInput(scrollView: ScrollView): void {
    (scrollView.getScrollableNode() as HTMLElement)
        .querySelector('input:focus, textarea:focus')
        ?.scrollIntoView({ block: 'nearest' });
}
