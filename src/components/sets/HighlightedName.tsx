import type {ReactElement} from 'react';
import {Text} from 'react-native';

import {splitNameByMatch} from '../../../domain/search/highlight';
import {useTheme} from '../../theme/useTheme';

interface HighlightedNameProps {
  name: string;
  query: string;
}

/** Text spans, to be nested in an `AppText`. */
export function HighlightedName({
  name,
  query,
}: HighlightedNameProps): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      {splitNameByMatch(name, query).map(({text, isMatch}, index) =>
        isMatch ? (
          <Text key={index} style={{color: colors.accent}}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </>
  );
}
