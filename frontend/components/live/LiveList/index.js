import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useFinger, useFrozen } from '@/components/hooks/useFinger';
import { Awaiting, Column, Spinner } from '@/components/ui';
import Highlight from '../Highlight';
import { useChangedRows } from '../useChangedRows';
import { useRefreshControl } from '../useRefreshControl';
import Cell from './Cell';
import styles from './styles';
import WhileInFront from './WhileInFront';

/**
 * The list for something from `useLive`. A row whose `stampOf` changes is highlighted; nothing moves while a
 * finger is down, and the rows in view stay put when others come or go above them. `view` names the local
 * filter or sort, if there is one. With `flush` the rows touch, as in a table.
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
  flush,
}) {
  const finger = useFinger();
  const shown = useFrozen(rows, finger.isDown);
  const listKey = `${live.key} ${view}`;
  const changed = useChangedRows(listKey, shown, keyOf, stampOf);
  const inFront = useIsFocused();
  const refreshControl = useRefreshControl();
  const list = useRef(null);
  const lastInFront = useRef(listKey);
  useEffect(() => {
    if (!inFront || lastInFront.current === listKey) return;
    lastInFront.current = listKey;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey, inFront]);

  // FlashList holds on to the key of the first row in view. The top has a key of its own, so that a new first row
  // is seen; a changed row gets a new one, so that the list does not follow it to another place.
  const anchorOf = (row, index) => `${listKey} ${index ? `${keyOf(row)} ${stampOf(row)}` : 'top'}`;

  const renderItem = ({ item, index }) => (
    <View style={!flush && styles.row}>
      {renderRow(item, index)}
      <Highlight stamp={changed.get(keyOf(item))} style={!flush && styles.highlight} />
    </View>
  );

  return (
    <View style={styles.fill} {...finger.handlers}>
      <WhileInFront inFront={inFront}>
        <FlashList
          ref={list}
          testID="list"
          data={shown ?? []}
          keyExtractor={anchorOf}
          getItemType={typeOf}
          renderItem={renderItem}
          CellRendererComponent={Cell}
          onEndReached={live.loadMore}
          onEndReachedThreshold={1}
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
      </WhileInFront>
    </View>
  );
}
