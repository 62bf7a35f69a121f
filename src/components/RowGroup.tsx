import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from './Card';
import {Divider} from './Divider';

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
export function RowGroup({children}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: 14},
});
