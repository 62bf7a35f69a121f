import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectDefaultPinPoint} from '../../../state/pins/draftSelectors';
import {startPinDraft} from '../../../state/pins/thunks';
import {radius, spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

export function MeetHereButton(): ReactElement {
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const point = useAppSelector(selectDefaultPinPoint);
  return (
    <Touchable
      aria-label="Meet Here"
      disabled={!point}
      onPress={() => point && dispatch(startPinDraft({point}))}
      style={[styles.button, {backgroundColor: colors.meetPin}]}>
      <Icon name="flag-plus" size={24} color={colors.textOnFill} />
      <AppText
        variant="label"
        color={colors.textOnFill}
        maxFontSizeMultiplier={1.3}>
        Meet Here
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 66,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
});
