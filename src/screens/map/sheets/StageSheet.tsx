import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {formatNameList, joinDetails} from '../../../../domain/text/textFormat';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SheetHeader} from '../../../components/sheet/SheetHeader';
import {useAppSelector} from '../../../hooks/store';
import {useIsNarrow} from '../../../hooks/useIsNarrow';
import {selectStageStatus} from '../../../state/map/stageSelectors';
import {selectVisibleFixes} from '../../../state/sharing/selectors';
import {useTheme} from '../../../theme/useTheme';
import {MapSheet} from '../components/MapSheet';
import {DestinationActions} from './DestinationActions';
import {NowAndNextCard} from './NowAndNextCard';
import {useWalkSummary} from './useWalkSummary';

interface StageSheetProps {
  stageId: string;
}

function describeFriendsPresent(names: string[]): string | null {
  return names.length === 0
    ? null
    : `${formatNameList(names)} ${names.length === 1 ? 'is' : 'are'} here`;
}

export function StageSheet({stageId}: StageSheetProps): ReactElement | null {
  const {colors, getCategoricalColor} = useTheme();
  const isNarrow = useIsNarrow();
  const status = useAppSelector(state => selectStageStatus(state, stageId));
  const friendNames = useAppSelector(selectVisibleFixes)
    .filter(({fix, isStale}) => fix.stageId === stageId && !isStale)
    .map(({friend}) => friend.displayName);
  const walkSummary = useWalkSummary(
    status?.stage.centroid ?? null,
    status?.stage.polygon,
  );
  if (!status) {
    return null;
  }
  const {name, centroid, isMainStage} = status.stage;
  const footer = centroid && (
    <DestinationActions
      point={centroid}
      label={name}
      target={{kind: 'stage', stageId}}
    />
  );
  return (
    <MapSheet label={name} footer={footer}>
      <SheetHeader
        overline={isMainStage ? 'Main stage' : 'Stage'}
        overlineColor={getCategoricalColor(status.rank)}
        title={name}
        subtitle={joinDetails([
          isNarrow && walkSummary,
          describeFriendsPresent(friendNames),
        ])}
        trailing={
          !isNarrow &&
          walkSummary && (
            <AppText variant="caption" style={styles.walkSummary}>
              {walkSummary}
            </AppText>
          )
        }
      />
      {!centroid && (
        <Card tintColor={colors.warning}>
          <ListRow
            icon="map-marker-off-outline"
            color={colors.warning}
            title="Not on the map"
            subtitle="This stage has no published location. Ask a steward."
          />
        </Card>
      )}
      <NowAndNextCard status={status} />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  walkSummary: {maxWidth: '40%', textAlign: 'right'},
});
