import {type ReactElement, useState} from 'react';

import type {Festival} from '../../../../domain/festival/schemas';
import {formatCount} from '../../../../domain/text/textFormat';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {ConfirmSheet} from '../../../components/sheet/ConfirmSheet';
import {useAppDispatch, useAppSelector} from '../../../hooks/store';
import {selectInstalledFestivals} from '../../../state/festival/selectors';
import {removeDownload} from '../../../state/festival/thunks';

export function DownloadsCard(): ReactElement {
  const dispatch = useAppDispatch();
  const festivals = useAppSelector(selectInstalledFestivals);
  const [selectedFestival, setSelectedFestival] = useState<Festival | null>(
    null,
  );
  return (
    <>
      <RowGroup>
        {festivals.map(festival => (
          <ListRow
            key={festival.id}
            icon="tray-arrow-down"
            title={festival.name}
            subtitle={`${formatCount(festival.recordCounts.sets, 'set')} downloaded`}
            trailing={
              <IconButton
                icon="trash-can-outline"
                variant="raised"
                label={`Remove ${festival.name} download`}
                onPress={() => setSelectedFestival(festival)}
              />
            }
          />
        ))}
      </RowGroup>
      {selectedFestival && (
        <ConfirmSheet
          title={`Remove ${selectedFestival.name}?`}
          message="You’ll need signal to download its lineup and map again. Your stars stay."
          confirmLabel="Remove download"
          onConfirm={() => dispatch(removeDownload(selectedFestival.id))}
          onClose={() => setSelectedFestival(null)}
        />
      )}
    </>
  );
}
