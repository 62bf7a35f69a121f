import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {formatFriendCode} from '../../../../domain/friends/friendCode';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {useAppDispatch} from '../../../hooks/store';
import {
  copyFriendCode,
  regenerateFriendCode,
  shareFriendCode,
} from '../../../state/friends/thunks';
import {MIN_TARGET_SIZE, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {NewCodeSheet} from './NewCodeSheet';

const LARGE_CODE_MIN_WIDTH = 385;

interface OwnCodeProps {
  friendCode: string;
}

export function OwnCode({friendCode}: OwnCodeProps): ReactElement {
  const {colors} = useTheme();
  const {width} = useSafeAreaFrame();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isRegenerating, setIsRegenerating] = useState(false);
  const spelledCode = friendCode.split('').join(' ');

  async function regenerateCode(): Promise<void> {
    setIsRegenerating(true);
    await dispatch(regenerateFriendCode());
    setIsRegenerating(false);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Copy my code, ${spelledCode}`}
        disabled={isRegenerating}
        onPress={() => dispatch(copyFriendCode(friendCode))}
        style={styles.codeButton}>
        <View style={styles.label}>
          <AppText variant="overline">
            {isRegenerating ? 'Replacing…' : 'My code'}
          </AppText>
          <Icon name="content-copy" size={13} />
        </View>
        <AppText
          variant="title"
          color={colors.accent}
          style={
            width < LARGE_CODE_MIN_WIDTH ? styles.smallCode : styles.largeCode
          }>
          {formatFriendCode(friendCode)}
        </AppText>
      </Touchable>
      <IconButton
        icon="share-variant"
        label="Share my code"
        isDisabled={isRegenerating}
        onPress={() => dispatch(shareFriendCode(friendCode))}
      />
      <IconButton
        icon="refresh"
        label="Get a new code"
        isDisabled={isRegenerating}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NewCodeSheet
          onConfirm={regenerateCode}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  codeButton: {flex: 1, minHeight: MIN_TARGET_SIZE},
  label: {flexDirection: 'row', alignItems: 'center', gap: 6},
  largeCode: {fontSize: 26, lineHeight: 34, letterSpacing: 2},
  smallCode: {fontSize: 21, lineHeight: 30, letterSpacing: 0.8},
});
