import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useAppSelector} from '../hooks/store';
import {useServices} from '../hooks/useServices';
import {selectIncomingRequests} from '../state/friends/selectors';
import {useTheme} from '../theme/useTheme';
import {TabButton, type TabDefinition} from './TabButton';

const TABS: TabDefinition[] = [
  {
    name: 'Lineup',
    icon: 'playlist-music-outline',
    selectedIcon: 'playlist-music',
  },
  {name: 'Map', icon: 'map-outline', selectedIcon: 'map'},
  {
    name: 'Friends',
    icon: 'account-multiple-outline',
    selectedIcon: 'account-multiple',
  },
  {name: 'Badges', icon: 'trophy-outline', selectedIcon: 'trophy'},
  {name: 'Settings', icon: 'cog-outline', selectedIcon: 'cog'},
];

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {colors} = useTheme();
  const {clock} = useServices();
  const requestCount = useAppSelector(selectIncomingRequests).length;
  const selectedName = state.routes[state.index]?.name;

  async function handleTabPress(name: TabDefinition['name']): Promise<void> {
    // A switch renders both navigators and cannot be interrupted, so the touch ends first.
    await clock.waitForNextTask();
    const {routes} = navigation.getState();
    const target = routes.find(route => route.name === name)?.key;
    navigation.emit({type: 'tabPress', target, canPreventDefault: true});
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}>
      {TABS.map(tab => (
        <TabButton
          key={tab.name}
          tab={tab}
          requestCount={tab.name === 'Friends' ? requestCount : 0}
          isSelected={tab.name === selectedName}
          onPress={handleTabPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', borderTopWidth: 1},
});
