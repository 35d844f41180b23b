import {
    createContext,
    use,
    useEffect,
    useMemo,
    useRef,
    type RefObject,
} from 'react';
import type { ScrollView, View } from 'react-native';

const SCROLL_MARGIN = 8;

/** The views of the enclosing form's fields that show an error. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns the ref for a field's view, which is registered with its form while `isInvalid`. */
export function useInvalidFieldRef(isInvalid: boolean): RefObject<View | null> {
    const invalidFields = use(InvalidFieldsContext);
    const fieldRef = useRef<View>(null);
    useEffect(() => {
        const field = fieldRef.current;
        if (!isInvalid || !field) return undefined;
        invalidFields?.add(field);
        return () => void invalidFields?.delete(field);
    }, [invalidFields, isInvalid]);
    return fieldRef;
}

interface ErrorScrolling {
    invalidFields: Set<View>;
    scrollRef: RefObject<ScrollView | null>;
    contentRef: RefObject<View | null>;
    scrollToFirstError(): Promise<void>;
}

export function useErrorScrolling(): ErrorScrolling {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const invalidFields = useMemo(() => new Set<View>(), []);
    return {
        invalidFields,
        scrollRef,
        contentRef,
        async scrollToFirstError() {
            // The errors of the submission are rendered by the next frame.
            await new Promise(requestAnimationFrame);
            const content = contentRef.current;
            if (!content || invalidFields.size === 0) return;
            const offsets = await Promise.all(
                [...invalidFields].map(
                    (field) =>
                        new Promise<number>((resolve) =>
                            field.measureLayout(content, (_left, top) =>
                                resolve(top),
                            ),
                        ),
                ),
            );
            scrollRef.current?.scrollTo({
                y: Math.max(0, Math.min(...offsets) - SCROLL_MARGIN),
                animated: false,
            });
        },
    };
}
