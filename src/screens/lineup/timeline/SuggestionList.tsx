import {type ReactElement, useState} from 'react';

import type {LineupEntry} from '../../../../domain/festival/lineupEntry';
import {Button} from '../../../components/Button';
import {IncrementalChildren} from '../../../components/IncrementalChildren';
import {SectionLabel} from '../../../components/SectionLabel';
import {SetRow} from '../../../components/sets/SetRow';

const ROWS_PER_FRAME = 2;
const PAGE_SIZE = 6;

interface SuggestionListProps {
  label: string;
  entries: readonly LineupEntry[];
}

export function SuggestionList({
  label,
  entries,
}: SuggestionListProps): ReactElement | null {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={`${label} · ${entries.length}`} />
      <IncrementalChildren batchSize={ROWS_PER_FRAME}>
        {entries.slice(0, shownCount).map(({set}) => (
          <SetRow key={set.id} setId={set.id} />
        ))}
      </IncrementalChildren>
      {entries.length > shownCount && (
        <Button
          label="Show more"
          variant="text"
          size="compact"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
