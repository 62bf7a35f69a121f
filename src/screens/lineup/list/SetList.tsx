import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {type ReactElement, type Ref, useCallback} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {ListRow} from '../../../../domain/lineup/listRows';
import {SectionDivider} from '../../../components/SectionDivider';
import {SetRow} from '../../../components/sets/SetRow';
import {spacing} from '../../../theme/metrics';
import {useTheme} from '../../../theme/useTheme';
import {BACK_TO_NOW_CLEARANCE} from '../components/BackToNowButton';
import {useDrawDistance} from '../components/useDrawDistance';
import {HiddenSetsNotice} from './HiddenSetsNotice';

interface SetListProps extends Pick<
  FlashListProps<ListRow>,
  | 'initialScrollIndex'
  | 'ListHeaderComponent'
  | 'maintainVisibleContentPosition'
  | 'onViewableItemsChanged'
> {
  ref: Ref<FlashListRef<ListRow>>;
  rows: readonly ListRow[];
  /** Set for search results, whose rows highlight it and name their day. */
  query?: string;
}

function getRowKey(row: ListRow): string {
  return row.key;
}

function getRowKind(row: ListRow): string {
  return row.kind;
}

export function SetList({
  rows,
  query,
  ...listProps
}: SetListProps): ReactElement {
  const {colors} = useTheme();
  const drawDistance = useDrawDistance();
  const renderRow = useCallback(
    ({item: row}: ListRenderItemInfo<ListRow>) => (
      <View style={styles.row}>
        {row.kind === 'heading' ? (
          <SectionDivider
            label={row.label}
            color={row.isOnNow ? colors.success : colors.textMuted}
          />
        ) : (
          <SetRow
            setId={row.entry.set.id}
            query={query}
            isDayShown={query !== undefined}
          />
        )}
      </View>
    ),
    [colors, query],
  );
  return (
    <FlashList
      {...listProps}
      data={rows}
      drawDistance={drawDistance}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      ListFooterComponent={HiddenSetsNotice}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.screen,
    paddingBottom: BACK_TO_NOW_CLEARANCE,
  },
  row: {paddingBottom: 10},
});
