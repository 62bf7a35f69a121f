import type {ReactElement} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {CODE_ERROR_MESSAGES} from '../../../../domain/friends/friendMessages';
import {Button} from '../../../components/Button';
import {SharingHint} from '../../../components/friends/SharingHint';
import {TextField} from '../../../components/TextField';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {codeTextChanged, selectCodeEntry} from '../../../state/friends/slice';
import {submitFriendCode} from '../../../state/friends/thunks';
import {spacing} from '../../../theme/metrics';

export function CodeForm(): ReactElement {
  const dispatch = useAppDispatch();
  const {text, error} = useAppSelector(selectCodeEntry);

  function submitCode(): void {
    const isQueued = dispatch(submitFriendCode());
    if (isQueued) {
      Keyboard.dismiss();
    }
  }

  return (
    <>
      <View style={styles.row}>
        <TextField
          label="Friend’s code"
          placeholder="Friend’s code"
          value={text}
          error={error && CODE_ERROR_MESSAGES[error]}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="send"
          submitBehavior="submit"
          onChangeText={newText => dispatch(codeTextChanged(newText))}
          onSubmitEditing={submitCode}
          style={styles.field}
        />
        <Button label="Add" onPress={submitCode} style={styles.button} />
      </View>
      <SharingHint />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm},
  field: {flex: 1},
  button: {minHeight: 48, paddingHorizontal: spacing.lg},
});
