import { createContext, Fragment, use, useLayoutEffect, useMemo, useRef } from 'react';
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
// Never empty: a FlatList that starts so draws more only when the browser is idle, and not as it is scrolled.
const ONLY_FOOTER = [FOOTER];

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

// The list gets its content by this way round, so that a key redraws the rows and not FlatList's own many layers.
const Content = createContext(null);
const Top = () => use(Content).top;
const Bottom = () => use(Content).bottom;
const Item = ({ item }) => use(Content).draw(item);
const renderItem = ({ item }) => <Item item={item} />;
const keyOf = (row, place) => String(place);

/**
 * For rows that each key or press replaces. A new `question` goes back to the top and draws one screenful, by the
 * likely `heightOf` each row. The rest follows at a scroll or a pause. FlashList would first lay out every row.
 * A `hidden` list keeps only its screenful, so that the next question need not clear the rest away.
 */
export function AnswerList({
  question,
  rows,
  kindOf = () => 'row',
  heightOf,
  renderRow,
  header,
  footer,
  hidden,
  onRefresh,
}) {
  const list = useRef(null);
  const offset = useRef(0);
  const shownHeight = useRef(0);
  const room = useWindowDimensions().height - FRAME_HEIGHT;
  const screenful = countFilling(room, rows, heightOf);
  const [paused, settle] = useSettled(question, PAUSE_MS);
  const settled = paused && !hidden;
  const whole = settled || screenful === rows.length;

  useLayoutEffect(() => {
    // Scrolling makes a browser lay the page out, even when it is at the top already.
    if (offset.current > 0) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [question]);

  const handlers = useMemo(
    () => ({
      onScroll({ nativeEvent }) {
        offset.current = nativeEvent.contentOffset.y;
        if (offset.current > 0) settle();
      },
      onLayout: ({ nativeEvent }) => (shownHeight.current = nativeEvent.layout.height),
      // The rows may turn out lower than was likely.
      onContentSizeChange: (width, height) => height > 0 && height - room < shownHeight.current && settle(),
    }),
    [room, settle],
  );

  const content = {
    // The screenful stands in the list's header, where no row is measured.
    top: (
      <>
        {header}
        {reusing(rows.slice(0, screenful), kindOf, renderRow)}
      </>
    ),
    draw: (item) => (item === FOOTER ? (whole && footer) || null : renderRow(item)),
    // Room to scroll into.
    bottom: whole ? null : <View style={{ height: room }} />,
  };
  return (
    <Content value={content}>
      <FlatList
        ref={list}
        ListHeaderComponent={Top}
        data={settled && screenful < rows.length ? [...rows.slice(screenful), FOOTER] : ONLY_FOOTER}
        keyExtractor={keyOf}
        renderItem={renderItem}
        initialNumToRender={BATCH}
        maxToRenderPerBatch={BATCH}
        windowSize={WINDOWS_KEPT}
        ListFooterComponent={Bottom}
        {...handlers}
        {...useListBehaviour(onRefresh)}
      />
    </Content>
  );
}
