import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';

import type {ListRow} from '../../../../domain/lineup/listRows';

/** Of a row with one line per text and no tags, in points. */
const ROW_HEIGHTS = {
  heading: {text: 15, padding: 10},
  set: {text: 40, padding: 44},
};

interface RowPlaceholderProps {
  kind: ListRow['kind'];
}

export function RowPlaceholder({kind}: RowPlaceholderProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const {text, padding} = ROW_HEIGHTS[kind];
  return <View style={{height: text * fontScale + padding}} />;
}
