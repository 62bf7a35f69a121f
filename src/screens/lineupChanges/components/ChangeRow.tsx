import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {describeChange} from '../../../../domain/festival/changeText';
import type {LineupChange} from '../../../../domain/festival/lineupChanges';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Tile} from '../../../components/Tile';
import {useAppSelector} from '../../../hooks/store';
import {useFestivalPack} from '../../../hooks/useFestivalPack';
import {selectSetsById} from '../../../state/festival/selectors';
import type {Palette} from '../../../theme/palette';
import {useTheme} from '../../../theme/useTheme';

const KIND_STYLES: Record<
  LineupChange['kind'],
  {icon: IconName; colorName: keyof Palette}
> = {
  added: {icon: 'plus', colorName: 'success'},
  reinstated: {icon: 'backup-restore', colorName: 'success'},
  moved: {icon: 'update', colorName: 'warning'},
  renamed: {icon: 'pencil-outline', colorName: 'accent'},
  replaced: {icon: 'swap-horizontal', colorName: 'danger'},
  cancelled: {icon: 'cancel', colorName: 'danger'},
};

interface ChangeRowProps {
  change: LineupChange;
}

export function ChangeRow({change}: ChangeRowProps): ReactElement {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {festival} = useFestivalPack();
  const {setId} = change.current;
  const hasDetails = useAppSelector(state => selectSetsById(state).has(setId));
  const {title, body} = describeChange(festival, change);
  const {icon, colorName} = KIND_STYLES[change.kind];
  return (
    <Card>
      <ListRow
        leading={<Tile icon={icon} size={44} color={colors[colorName]} />}
        title={title}
        subtitle={body}
        onPress={
          hasDetails
            ? () => navigation.navigate('SetDetails', {setId})
            : undefined
        }
      />
    </Card>
  );
}
