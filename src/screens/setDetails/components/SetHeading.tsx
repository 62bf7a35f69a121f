import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {LineupEntry} from '../../../../domain/festival/lineupEntry';
import {
  getSetPhase,
  isOverOrCancelled,
} from '../../../../domain/lineup/setPhase';
import {describeSetPhase} from '../../../../domain/lineup/setText';
import {AppText} from '../../../components/AppText';
import {Tag} from '../../../components/Tag';
import {Tile} from '../../../components/Tile';
import {useAppSelector} from '../../../hooks/store';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';

/** A longer name in the title size would push the time and the stage off the screen. */
const MAX_TITLE_LENGTH = 40;

interface SetHeadingProps {
  entry: LineupEntry;
}

export function SetHeading({
  entry: {set, artist, stageRank},
}: SetHeadingProps): ReactElement {
  const {colors, getCategoricalColor} = useTheme();
  const nowMs = useAppSelector(selectNowMinuteMs);
  const phase = getSetPhase(set, nowMs);
  const phaseText = describeSetPhase(set, nowMs);
  return (
    <>
      <Tile
        monogramName={artist.name}
        size={84}
        color={getCategoricalColor(stageRank)}
      />
      <AppText
        role="heading"
        variant={artist.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        isStruckThrough={phase === 'cancelled'}>
        {artist.name}
      </AppText>
      {(artist.genres.length > 0 || phaseText !== null) && (
        <View style={styles.tags}>
          {artist.genres.map(genre => (
            <Tag key={genre} label={genre} color={colors.accent} />
          ))}
          {phaseText !== null && (
            <Tag
              label={phaseText}
              color={
                isOverOrCancelled(phase) ? colors.textMuted : colors.success
              }
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
