import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Festival} from '../../../../domain/festival/schemas';
import {formatCount, joinDetails} from '../../../../domain/text/textFormat';
import {formatDateRange} from '../../../../domain/time/timeFormat';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Touchable} from '../../../components/Touchable';
import {useAppSelector} from '../../../hooks/store';
import {
  selectDownload,
  selectIsInstalled,
} from '../../../state/festival/selectors';
import {spacing} from '../../../theme/metrics';
import {darkPalette} from '../../../theme/palette';
import {DownloadFailure} from './DownloadFailure';
import {DownloadProgress} from './DownloadProgress';
import {FestivalArtwork} from './FestivalArtwork';
import {InstallStatus} from './InstallStatus';

interface FestivalCardProps {
  festival: Festival;
  artworkIndex: number;
  onPress(): void;
}

export function FestivalCard({
  festival,
  artworkIndex,
  onPress,
}: FestivalCardProps): ReactElement {
  const download = useAppSelector(state => selectDownload(state, festival.id));
  const isInstalled = useAppSelector(state =>
    selectIsInstalled(state, festival.id),
  );
  const details = joinDetails([
    formatDateRange(festival.startDate, festival.endDate),
    formatCount(festival.recordCounts.stages, 'stage'),
  ]);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${festival.name}, ${details}, ${isInstalled ? 'ready offline' : 'not downloaded'}`}
        onPress={onPress}>
        <View style={styles.banner}>
          <FestivalArtwork index={artworkIndex} />
          <AppText
            variant="title"
            color={darkPalette.textOnFill}
            style={styles.name}>
            {festival.name}
          </AppText>
          <AppText variant="label" color={darkPalette.textOnFill}>
            {details}
          </AppText>
        </View>
        {!download && (
          <InstallStatus festival={festival} isInstalled={isInstalled} />
        )}
      </Touchable>
      {download?.status === 'running' && (
        <DownloadProgress progress={download.progress} />
      )}
      {download?.status === 'failed' && (
        <DownloadFailure cause={download.cause} onRetry={onPress} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  banner: {
    justifyContent: 'flex-end',
    gap: 2,
    minHeight: 120,
    padding: spacing.lg,
    overflow: 'hidden',
  },
  name: {fontSize: 28, lineHeight: 34},
});
