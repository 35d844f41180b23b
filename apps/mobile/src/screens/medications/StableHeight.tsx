import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTextWidth } from '../../styles/use-layout';

/** Keeps the height that it had before `isLocked` became true as its minimum, so the controls below it stay in place. */
export function StableHeight({
    isLocked,
    style,
    ...props
}: ViewProps & { isLocked: boolean }): ReactNode {
    const textWidth = useTextWidth();
    const [measured, setMeasured] = useState({ height: 0, textWidth });
    return (
        <View
            {...props}
            onLayout={({ nativeEvent: { layout } }) => {
                if (!isLocked)
                    setMeasured({ height: layout.height, textWidth });
            }}
            style={[
                style,
                isLocked &&
                    measured.textWidth === textWidth && {
                        minHeight: measured.height,
                        justifyContent: 'space-between',
                    },
            ]}
        />
    );
}
