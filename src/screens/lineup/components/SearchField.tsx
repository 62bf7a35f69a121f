import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {TextField} from '../../../components/TextField';
import {useTheme} from '../../../theme/useTheme';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  query: string;
  onChange(query: string): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  query,
  onChange,
  style,
}: SearchFieldProps): ReactElement {
  const {colors} = useTheme();
  return (
    <TextField
      label={label}
      placeholder={label}
      icon="magnify"
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color={colors.textMuted}
            onPress={() => onChange('')}
          />
        )
      }
      style={style}
    />
  );
}
