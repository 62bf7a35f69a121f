import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {IsInSheetContext, useSurfaceStyle} from '../hooks/useSurfaceStyle';
import {useTypedText} from '../hooks/useTypedText';
import {radius, spacing} from '../theme/metrics';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  /** Read by screen readers; show it to others with a `SectionLabel` or a placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  error?: string | null;
  icon?: IconName;
  /** Defaults to a character count when `maxLength` is set. */
  trailing?: ReactNode;
  /** The outline while focused; defaults to `accent`. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  value,
  onChangeText,
  error,
  icon,
  trailing,
  color,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {colors, isDark} = useTheme();
  const surfaceStyle = useSurfaceStyle();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [text, changeText] = useTypedText(value, onChangeText);

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  const focusColor = color ?? colors.accent;
  const outlineColor = isFocused ? focusColor : colors.border;
  const characterCount = inputProps.maxLength !== undefined && (
    <AppText
      variant="caption"
      style={styles.count}>{`${text.length}/${inputProps.maxLength}`}</AppText>
  );
  return (
    <View style={[styles.container, style]}>
      <View
        style={[
          styles.field,
          surfaceStyle,
          {borderColor: error ? colors.danger : outlineColor},
        ]}>
        {icon && (
          <Icon name={icon} color={isFocused ? focusColor : colors.textMuted} />
        )}
        <Input
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={focusColor}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...inputProps}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, {color: colors.text}]}
        />
        {trailing ?? characterCount}
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color={colors.danger}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: 6},
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  count: {marginRight: 14},
});
