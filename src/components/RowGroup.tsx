import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';

import {Card} from './Card';
import {IncrementalChildren} from './IncrementalChildren';
import {RowDivider} from './RowDivider';

/** A group of fixed rows is never longer, so it appears whole. */
const INITIAL_ROW_COUNT = 3;
const ROWS_PER_FRAME = 2;

interface RowGroupProps {
  children: ReactNode;
}

/** A card of rows with a hairline between them. */
export function RowGroup({children}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      <IncrementalChildren
        initialCount={INITIAL_ROW_COUNT}
        batchSize={ROWS_PER_FRAME}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </IncrementalChildren>
    </Card>
  );
}
