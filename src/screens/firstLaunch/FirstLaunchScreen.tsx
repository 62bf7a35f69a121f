import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DisplayNameField} from '../../components/DisplayNameField';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useDisplayNameForm} from '../../hooks/useDisplayNameForm';
import {useTheme} from '../../theme/useTheme';
import {Introduction} from './components/Introduction';
import {SignInStatus} from './components/SignInStatus';

export function FirstLaunchScreen(): ReactElement {
  const {colors} = useTheme();
  const form = useDisplayNameForm();
  const footer = (
    <>
      <DisplayNameField form={form} />
      <Button label="Continue" onPress={form.submitName} />
      <AppText variant="caption" isCentered maxFontSizeMultiplier={1.4}>
        No e-mail, no password, no ads. Made by fans, and not affiliated with
        any festival, artist or venue.
      </AppText>
    </>
  );
  return (
    <Screen gradientColor={colors.accent} footer={footer}>
      <ScreenScrollView>
        <Introduction />
        <SignInStatus />
      </ScreenScrollView>
    </Screen>
  );
}
