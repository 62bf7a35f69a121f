import type {
  FlashListProps,
  FlashListRef,
  ListRenderItemInfo,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import type {ListRow} from '../../../../domain/lineup/listRows';
import {spacing} from '../../../theme/metrics';
import {BACK_TO_NOW_CLEARANCE} from '../components/BackToNowButton';
import {IncrementalList} from '../components/IncrementalList';
import {HiddenSetsNotice} from './HiddenSetsNotice';
import {ListRowView} from './ListRowView';
import {RowPlaceholder} from './RowPlaceholder';

interface SetListProps extends Pick<
  FlashListProps<ListRow>,
  | 'initialScrollIndex'
  | 'keyExtractor'
  | 'ListHeaderComponent'
  | 'maintainVisibleContentPosition'
  | 'onViewableItemsChanged'
> {
  ref: Ref<FlashListRef<ListRow>>;
  rows: readonly ListRow[];
}

function getRowKind(row: ListRow): string {
  return row.kind;
}

function renderRow({item}: ListRenderItemInfo<ListRow>): ReactElement {
  return <ListRowView row={item} />;
}

function renderPlaceholder({item}: ListRenderItemInfo<ListRow>): ReactElement {
  return <RowPlaceholder kind={item.kind} />;
}

export function SetList({rows, ...listProps}: SetListProps): ReactElement {
  return (
    <IncrementalList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      renderPlaceholder={renderPlaceholder}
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
});
