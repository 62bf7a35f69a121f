import type {ReactElement} from 'react';

import {SetClashes} from '../../components/clash/SetClashes';
import {FriendsGoing} from '../../components/friendPlans/FriendsGoing';
import {Screen} from '../../components/Screen';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import type {RootScreenProps} from '../../navigation/routes';
import {selectLineupEntry} from '../../state/festival/selectors';
import {shareSet} from '../../state/lineup/thunks';
import {useTheme} from '../../theme/useTheme';
import {MissingSet} from './components/MissingSet';
import {OtherSets} from './components/OtherSets';
import {SetFacts} from './components/SetFacts';
import {SetFooter} from './components/SetFooter';
import {SetHeading} from './components/SetHeading';
import {SetLinks} from './components/SetLinks';
import {TopBar} from './components/TopBar';

export function SetDetailsScreen({
  navigation,
  route,
}: RootScreenProps<'SetDetails'>): ReactElement {
  const {setId} = route.params;
  const {getCategoricalColor} = useTheme();
  const dispatch = useAppDispatch();
  const entry = useAppSelector(state => selectLineupEntry(state, setId));
  if (!entry) {
    return <MissingSet onBack={navigation.goBack} />;
  }
  return (
    <Screen
      gradientColor={getCategoricalColor(entry.stageRank)}
      footer={<SetFooter entry={entry} />}>
      <TopBar
        onBack={navigation.goBack}
        onShare={() => dispatch(shareSet(setId))}
      />
      <ScreenScrollView key={setId}>
        <SetHeading entry={entry} />
        <SetFacts entry={entry} />
        <SetClashes setId={setId} />
        <SetLinks entry={entry} />
        <FriendsGoing setId={setId} />
        <OtherSets entry={entry} />
      </ScreenScrollView>
    </Screen>
  );
}
