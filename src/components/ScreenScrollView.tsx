import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {useScreenScrollProps} from '../hooks/useScreenScrollProps';
import {spacing} from '../theme/metrics';

interface ScreenScrollViewProps {
  children: ReactNode;
}

/** A screen's scrolling body: screen margins and even gaps between its children. */
export function ScreenScrollView({
  children,
}: ScreenScrollViewProps): ReactElement {
  const scrollProps = useScreenScrollProps(spacing.md);
  return <ScrollView {...scrollProps}>{children}</ScrollView>;
}
