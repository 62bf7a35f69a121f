import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from './Card';
import {RowDivider} from './RowDivider';

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list that looks like a `RowGroup`. */
export function RowGroupItem({
  isFirst,
  isLast,
  children,
}: RowGroupItemProps): ReactElement {
  return (
    <Card
      style={[
        !isFirst && styles.noTopBorder,
        !isLast && styles.noBottomBorder,
      ]}>
      {!isFirst && <RowDivider />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  noTopBorder: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  noBottomBorder: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
