import type {ReactElement} from 'react';

import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScreenScrollView} from '../../../components/ScreenScrollView';
import {SectionLabel} from '../../../components/SectionLabel';
import {Tile} from '../../../components/Tile';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {useTheme} from '../../../theme/useTheme';
import {StageList} from './StageList';

export function NoGroundsView(): ReactElement {
  const {colors} = useTheme();
  const {festival} = useFestivalPack();
  return (
    <Screen>
      <ScreenHeader overline={festival.name} title="Map" />
      <ScreenScrollView>
        <Card>
          <ListRow
            leading={
              <Tile icon="map-marker-off-outline" color={colors.accent} />
            }
            title="No site map yet"
            subtitle="Directions, pins and friends’ positions will appear here when one is published."
          />
        </Card>
        <SectionLabel label="Now and next" />
        <StageList />
      </ScreenScrollView>
    </Screen>
  );
}
