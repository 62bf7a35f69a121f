import type {ReactElement} from 'react';

import {getOtherEntry} from '../../../domain/timeline/plan';
import {useAppSelector} from '../../hooks/store';
import {selectSetClashes} from '../../state/favourites/clashSelectors';
import {useTheme} from '../../theme/useTheme';
import {Card} from '../Card';
import {ListRow} from '../ListRow';

interface SetClashesProps {
  setId: string;
}

export function SetClashes({setId}: SetClashesProps): ReactElement {
  const {colors} = useTheme();
  const clashes = useAppSelector(state => selectSetClashes(state, setId));
  return (
    <>
      {clashes.map(clash => (
        <Card key={clash.id} tintColor={colors.danger}>
          <ListRow
            icon="alert"
            color={colors.danger}
            title={`Clashes with ${getOtherEntry(clash, setId).artist.name}`}
            subtitle={`${clash.overlapMinutes} min overlap`}
          />
        </Card>
      ))}
    </>
  );
}
