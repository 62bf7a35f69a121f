import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParamList = {
  Lineup: undefined;
  Map: undefined;
  Friends: undefined;
  Badges: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  FirstLaunch: undefined;
  FestivalPicker: undefined;
  AccountDeletion: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  SetDetails: {setId: string};
  LineupChanges: undefined;
  Pairing: undefined;
  Proximity: {friendUid: string};
  Privacy: undefined;
};

export type RouteName = keyof RootStackParamList | keyof TabParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
