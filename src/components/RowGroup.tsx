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
import {IncrementalChildren} from './IncrementalChildren';

const ROWS_PER_FRAME = 3;

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
export function RowGroup({children}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      <IncrementalChildren batchSize={ROWS_PER_FRAME}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </IncrementalChildren>
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: 14},
});
