import {type ReactElement, useDeferredValue, useState} from 'react';

import {filterStages} from '../../../../domain/map/stageStatus';
import {formatCount} from '../../../../domain/text/textFormat';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {TextField} from '../../../components/TextField';
import {useAppSelector} from '../../../hooks/store';
import {selectNowMinuteMs} from '../../../state/device/slice';
import {selectStageStatuses} from '../../../state/map/stageSelectors';
import {StageRow} from './StageRow';

/** A longer list gets a search field, and shows its smaller stages on request. */
const PAGE_SIZE = 16;

export function StageList(): ReactElement {
  // Deferred, because every row renders again each minute.
  const statuses = useDeferredValue(useAppSelector(selectStageStatuses));
  const nowMs = useDeferredValue(useAppSelector(selectNowMinuteMs));
  const [query, setQuery] = useState('');
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const matches = filterStages(statuses, query);
  const hiddenCount = matches.length - rowLimit;
  return (
    <>
      {statuses.length > PAGE_SIZE && (
        <TextField
          label="Search stages"
          placeholder="Search stages"
          icon="magnify"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <RowGroup>
        {matches.slice(0, rowLimit).map(status => (
          <StageRow key={status.stage.id} status={status} nowMs={nowMs} />
        ))}
        {matches.length === 0 && (
          <ListRow
            icon="magnify-close"
            title="No stage has that name"
            subtitle="Try fewer letters."
          />
        )}
      </RowGroup>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatCount(Math.min(hiddenCount, PAGE_SIZE), 'more stage')}`}
          variant="outlined"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </>
  );
}
