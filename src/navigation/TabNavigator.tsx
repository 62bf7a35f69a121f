import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';

import {BadgesScreen} from '../screens/badges/BadgesScreen';
import {FriendsScreen} from '../screens/friends/FriendsScreen';
import {LineupScreen} from '../screens/lineup/LineupScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {renderDeferredScreen} from './renderDeferredScreen';
import type {RootScreenProps, TabParamList} from './routes';
import {TabBar} from './TabBar';
import {usePendingNavigation} from './usePendingNavigation';
import {usePreparedIndexes} from './usePreparedIndexes';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** Lineup and Map defer their own content. */
export function TabNavigator({
  navigation,
}: RootScreenProps<'Tabs'>): ReactElement {
  usePendingNavigation(navigation);
  usePreparedIndexes();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="Lineup" component={LineupScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Group screenLayout={renderDeferredScreen}>
        <Tab.Screen name="Friends" component={FriendsScreen} />
        <Tab.Screen name="Badges" component={BadgesScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
