import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useFinger, useFrozen } from '@/components/hooks/useFinger';
import { Awaiting, Column, Spinner } from '@/components/ui';
import Highlight from '../Highlight';
import { useChangedRows } from '../useChangedRows';
import { useRefreshControl } from '../useRefreshControl';
import Cell from './Cell';
import styles from './styles';

/**
 * The list for something from `useLive`. A row whose `stampOf` changes is highlighted; nothing moves while a
 * finger is down, and the rows in view stay put when others come or go above them. `view` names the local
 * filter or sort, if there is one.
 */
export default function LiveList({
  live,
  rows = live.data?.items,
  view,
  keyOf,
  stampOf,
  renderRow,
  typeOf,
  header,
  footer,
  empty,
}) {
  const finger = useFinger();
  const shown = useFrozen(rows, finger.isDown);
  const listKey = `${live.key} ${view}`;
  const changed = useChangedRows(listKey, shown, keyOf, stampOf);
  const [atTop, setAtTop] = useState(true);
  const refreshControl = useRefreshControl();
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  const renderItem = ({ item, index }) => (
    <View style={styles.row}>
      {renderRow(item, index)}
      <Highlight stamp={changed.get(keyOf(item))} style={styles.highlight} />
    </View>
  );

  return (
    <View style={styles.fill} {...finger.handlers}>
      <FlashList
        ref={list}
        testID="list"
        data={shown ?? []}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
        CellRendererComponent={Cell}
        onEndReached={live.loadMore}
        onEndReachedThreshold={1}
        // At the top, a new first row should come into view.
        maintainVisibleContentPosition={{ disabled: atTop }}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          header && (
            <Column gap="sm" style={styles.row}>
              {header}
            </Column>
          )
        }
        ListEmptyComponent={shown ? empty : <Awaiting live={live} />}
        ListFooterComponent={live.data?.nextCursor && !live.error ? <Spinner /> : footer}
      />
    </View>
  );
}
