import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { getDirectionProps } from '../../lib/layout-direction';

/** Lays its children out left to right in every language, as charts need. */
export function LtrView({ style, ...props }: ViewProps): ReactNode {
    return <View {...props} {...getDirectionProps(false, style)} />;
}
