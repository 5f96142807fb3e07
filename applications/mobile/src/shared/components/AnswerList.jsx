import { Fragment, useLayoutEffect, useRef } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';
import { View } from './elements';
import { useListBehaviour } from './useListBehaviour';
import { useSettled } from './useSettled';

// What a screen's header and bars take of the window.
const FRAME_HEIGHT = 200;
// Longer than a slow typist's gap between two keys.
const PAUSE_MS = 700;
const BATCH = 6;
const WINDOWS_KEPT = 5;
// As a row, the footer waits for its turn. FlatList's own would show below each batch.
const FOOTER = {};

function countFilling(room, rows, heightOf) {
  let count = 0;
  for (let left = room; left > 0 && count < rows.length; count++) left -= heightOf(rows[count]);
  return count;
}

/** Keys each row by its place among those of its kind, because filling one in is cheaper than making one. */
function reusing(rows, kindOf, renderRow) {
  const counts = {};
  return rows.map((row) => {
    const kind = kindOf(row);
    counts[kind] = (counts[kind] ?? 0) + 1;
    return <Fragment key={`${kind} ${counts[kind]}`}>{renderRow(row)}</Fragment>;
  });
}

/**
 * For rows that each key or press replaces. A new `question` goes back to the top and draws one screenful, by the
 * likely `heightOf` each row. The rest follows at a scroll or a pause. FlashList would first lay out every row.
 */
export function AnswerList({ question, rows, kindOf = () => 'row', heightOf, renderRow, header, footer, onRefresh }) {
  const list = useRef(null);
  const offset = useRef(0);
  const shownHeight = useRef(0);
  const room = useWindowDimensions().height - FRAME_HEIGHT;
  const screenful = countFilling(room, rows, heightOf);
  const [settled, settle] = useSettled(question, PAUSE_MS);
  const whole = settled || screenful === rows.length;

  useLayoutEffect(() => {
    // Scrolling makes a browser lay the page out, even when it is at the top already.
    if (offset.current > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    if (offset.current > 0) settle();
  }

  // The screenful stands in the list's header, where no row is measured.
  const top = (
    <>
      {header}
      {reusing(rows.slice(0, screenful), kindOf, renderRow)}
    </>
  );
  return (
    <FlatList
      ref={list}
      ListHeaderComponent={top}
      // Never empty: a FlatList that starts so draws more only when the browser is idle, and not as it is scrolled.
      data={whole ? [...rows.slice(screenful), FOOTER] : [FOOTER]}
      keyExtractor={(row, place) => String(place)}
      renderItem={({ item }) => (item === FOOTER ? (whole && footer) || null : renderRow(item))}
      initialNumToRender={BATCH}
      maxToRenderPerBatch={BATCH}
      windowSize={WINDOWS_KEPT}
      onScroll={onScroll}
      onLayout={({ nativeEvent }) => (shownHeight.current = nativeEvent.layout.height)}
      // The rows may turn out lower than was likely.
      onContentSizeChange={(width, height) => height > 0 && height - room < shownHeight.current && settle()}
      // Room to scroll into.
      ListFooterComponent={whole ? null : <View style={{ height: room }} />}
      {...useListBehaviour(onRefresh)}
    />
  );
}
