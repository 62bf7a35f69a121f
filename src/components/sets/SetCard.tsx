import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LineupEntry} from '../../../domain/festival/lineupEntry';
import {useAppSelector} from '../../hooks/store';
import {selectFestivalPhase} from '../../state/festival/selectors';
import {spacing} from '../../theme/metrics';
import {useTheme} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Card} from '../Card';
import {FavouriteButton} from '../FavouriteButton';
import {Tag} from '../Tag';
import {Tile} from '../Tile';
import {Touchable} from '../Touchable';
import {DetailPair} from './DetailPair';
import {SetProgress} from './SetProgress';
import {useSetActions} from './useSetActions';
import {useSetPhase} from './useSetPhase';
import {useSetTags} from './useSetTags';

interface SetCardProps {
  entry: LineupEntry;
  title: ReactNode;
  /** Otherwise the title is cut after two lines. */
  isTitleWhole?: boolean;
  details: [string, string];
  /** `title` and `details` for screen readers; the phase and the tags are appended. */
  accessibilityLabel: string;
}

export function SetCard({
  entry: {set, artist, stageRank},
  title,
  isTitleWhole,
  details,
  accessibilityLabel,
}: SetCardProps): ReactElement {
  const {colors, getCategoricalColor} = useTheme();
  const {openDetails, openLink} = useSetActions(set.id);
  const phase = useSetPhase(set);
  const tags = useSetTags(set);
  const isLive = useAppSelector(state => selectFestivalPhase(state) === 'live');
  // After the festival every set is finished, and muting all of them would tell nothing apart.
  const isMuted = phase === 'finished' && isLive;
  const isCancelled = phase === 'cancelled';
  const labelParts = [
    accessibilityLabel,
    phase === 'playing' && 'On now',
    phase === 'finished' && 'Finished',
    ...tags.map(tag => tag.label),
  ];
  return (
    <Card style={isMuted && styles.muted}>
      <View style={styles.row}>
        <Touchable
          aria-label={labelParts.filter(Boolean).join(', ')}
          onPress={openDetails}
          onLongPress={openLink}
          style={styles.pressable}>
          <Tile
            monogramName={artist.name}
            color={isMuted ? colors.textMuted : getCategoricalColor(stageRank)}
          />
          <View style={styles.text}>
            <AppText
              variant="rowTitle"
              color={isMuted || isCancelled ? colors.textMuted : colors.text}
              isStruckThrough={isCancelled}
              numberOfLines={isTitleWhole ? undefined : 2}>
              {title}
            </AppText>
            <DetailPair first={details[0]} second={details[1]} />
            {tags.length > 0 && (
              <View style={styles.tags}>
                {tags.map(({kind, ...tag}) => (
                  <Tag key={kind} {...tag} />
                ))}
              </View>
            )}
          </View>
        </Touchable>
        <FavouriteButton setId={set.id} artistName={artist.name} />
      </View>
      {phase === 'playing' && <SetProgress set={set} style={styles.progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  muted: {backgroundColor: 'transparent'},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 6},
  pressable: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, gap: 1},
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs},
  progress: {marginHorizontal: spacing.md, marginBottom: spacing.md},
});
