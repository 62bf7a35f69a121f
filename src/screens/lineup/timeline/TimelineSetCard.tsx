import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {isOverOrCancelled} from '../../../../domain/lineup/setPhase';
import {formatNameList, joinDetails} from '../../../../domain/text/textFormat';
import {formatTimeRange} from '../../../../domain/time/timeFormat';
import type {PlanEntry} from '../../../../domain/timeline/planModel';
import {formatDayAndTime} from '../../../../domain/timeline/planText';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {FriendAvatarRow} from '../../../components/friendPlans/FriendAvatarRow';
import {SetProgress} from '../../../components/sets/SetProgress';
import {useSetActions} from '../../../components/sets/useSetActions';
import {useSetPhase} from '../../../components/sets/useSetPhase';
import {FavouriteButton} from '../../../components/FavouriteButton';
import {Tag} from '../../../components/Tag';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectReplacement} from '../../../state/favourites/timelineSelectors';
import {selectFriendsGoing} from '../../../state/friendPlans/selectors';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {usePlanTags} from './usePlanTags';

interface TimelineSetCardProps {
  entry: PlanEntry;
}

export function TimelineSetCard({entry}: TimelineSetCardProps): ReactElement {
  const {set, artist, stage, stageRank, clashes, visits} = entry;
  const {colors, getCategoricalColor} = useTheme();
  const {festival} = useFestivalPack();
  const {openDetails, openLink} = useSetActions(set.id);
  const phase = useSetPhase(set);
  const tags = usePlanTags(set, visits);
  const friends = useAppSelector(state => selectFriendsGoing(state, set.id));
  const isAttended = visits.length > 0;
  const hasUnresolvedClash = clashes.some(clash => clash.isUnresolved);
  const replacement = useAppSelector(state =>
    hasUnresolvedClash || !isAttended ? selectReplacement(state, entry) : null,
  );

  const isMuted = !isAttended || isOverOrCancelled(phase);
  const subtitle = joinDetails([
    stage.name,
    replacement && `also ${formatDayAndTime(festival, replacement.set.start)}`,
  ]);
  const labelParts = [
    artist.name,
    subtitle,
    formatTimeRange(festival, set),
    ...tags.map(tag => tag.label),
    friends.length > 0 &&
      `${formatNameList(friends.map(friend => friend.displayName))} going`,
  ];

  return (
    <Card style={[styles.card, isMuted && styles.muted]}>
      <View
        style={[
          styles.stripe,
          {
            backgroundColor: isMuted
              ? colors.track
              : getCategoricalColor(stageRank),
          },
        ]}
      />
      <View style={styles.row}>
        <Touchable
          aria-label={labelParts.filter(Boolean).join(', ')}
          onPress={openDetails}
          onLongPress={openLink}
          style={styles.pressable}>
          <AppText
            variant="rowTitle"
            color={isMuted ? colors.textMuted : colors.text}
            isStruckThrough={phase === 'cancelled'}
            numberOfLines={2}>
            {artist.name}
          </AppText>
          <AppText variant="caption">{subtitle}</AppText>
          {tags.length > 0 && (
            <View style={styles.tags}>
              {tags.map(({label, color, icon}) => (
                <Tag key={label} label={label} color={color} icon={icon} />
              ))}
            </View>
          )}
          <FriendAvatarRow friends={friends} />
        </Touchable>
        <FavouriteButton setId={set.id} artistName={artist.name} />
      </View>
      {phase === 'playing' && isAttended && (
        <View style={styles.progress}>
          <SetProgress set={set} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  muted: {backgroundColor: 'transparent'},
  stripe: {position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  pressable: {flex: 1, gap: 1, paddingLeft: spacing.lg, paddingVertical: 10},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginVertical: 3},
  progress: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
