import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {AccountDeletionScreen} from '../screens/accountDeletion/AccountDeletionScreen';
import {FestivalPickerScreen} from '../screens/festivalPicker/FestivalPickerScreen';
import {FirstLaunchScreen} from '../screens/firstLaunch/FirstLaunchScreen';
import {LineupChangesScreen} from '../screens/lineupChanges/LineupChangesScreen';
import {PairingScreen} from '../screens/pairing/PairingScreen';
import {PrivacyScreen} from '../screens/privacy/PrivacyScreen';
import {ProximityScreen} from '../screens/proximity/ProximityScreen';
import {SetDetailsScreen} from '../screens/setDetails/SetDetailsScreen';
import type {AppPhase} from '../state/navigation/selectors';
import {useTheme} from '../theme/useTheme';
import {renderDeferredScreen} from './renderDeferredScreen';
import type {RootStackParamList} from './routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface RootStackProps {
  phase: AppPhase;
}

export function RootStack({phase}: RootStackProps): ReactElement {
  const statusBarStyle = useTheme().isDark ? 'light' : 'dark';
  return (
    <Stack.Navigator screenOptions={{headerShown: false, statusBarStyle}}>
      {phase === 'firstLaunch' && (
        <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
      )}
      {phase === 'deletingAccount' && (
        <Stack.Screen
          name="AccountDeletion"
          component={AccountDeletionScreen}
        />
      )}
      {phase === 'pickingFestival' && (
        <Stack.Screen name="FestivalPicker" component={FestivalPickerScreen} />
      )}
      {phase === 'festival' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Group screenLayout={renderDeferredScreen}>
            <Stack.Screen name="SetDetails" component={SetDetailsScreen} />
            <Stack.Screen
              name="LineupChanges"
              component={LineupChangesScreen}
            />
            <Stack.Screen
              name="FestivalPicker"
              component={FestivalPickerScreen}
            />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={{animation: 'slide_from_bottom'}}>
            <Stack.Screen name="Pairing" component={PairingScreen} />
            <Stack.Screen name="Proximity" component={ProximityScreen} />
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
