import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useDeferredValue, useState} from 'react';

import {
  listLeadingEntries,
  rankCompetitors,
} from '../../../../domain/stats/leaderboard';
import type {BadgeKind} from '../../../../domain/stats/schemas';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../../components/SegmentedControl';
import {useAppSelector} from '../../../hooks/store';
import {selectCompetitors} from '../../../state/stats/selectors';
import {useTheme} from '../../../theme/useTheme';
import {LeaderboardRow} from './LeaderboardRow';

const LEADING_ENTRY_COUNT = 10;

const METRIC_OPTIONS: SegmentOption<BadgeKind>[] = [
  {value: 'explorer', label: 'Stages'},
  {value: 'marathon', label: 'Distance'},
  {value: 'mainstage_devotee', label: 'Main stage'},
];

export function Leaderboard(): ReactElement {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const competitors = useAppSelector(selectCompetitors);
  const [selectedKind, setSelectedKind] = useState<BadgeKind>('marathon');
  const kind = useDeferredValue(selectedKind);
  const [expandedKind, setExpandedKind] = useState<BadgeKind | null>(null);
  const entries = rankCompetitors(competitors, kind);
  const shownEntries =
    kind === expandedKind
      ? entries
      : listLeadingEntries(entries, LEADING_ENTRY_COUNT);
  return (
    <>
      <SegmentedControl
        label="Rank by"
        options={METRIC_OPTIONS}
        value={selectedKind}
        onChange={setSelectedKind}
      />
      <RowGroup>
        {shownEntries.map(entry => (
          <LeaderboardRow key={entry.uid ?? 'own'} entry={entry} kind={kind} />
        ))}
        {competitors.length === 1 && (
          <ListRow
            icon="account-plus-outline"
            color={colors.accent}
            title="Add friends to compete"
            subtitle="It’s easy to win on your own"
            onPress={() => navigation.navigate('Tabs', {screen: 'Friends'})}
          />
        )}
      </RowGroup>
      {shownEntries.length < entries.length && (
        <Button
          label={`Show all ${entries.length}`}
          variant="outlined"
          onPress={() => setExpandedKind(kind)}
        />
      )}
    </>
  );
}
