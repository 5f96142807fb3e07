import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

const USUAL_ROW_HEIGHT = 90;
const FRAME_HEIGHT = 220;

function countFilling(room, rows) {
  let count = 0;
  for (let left = room; left > 0 && count < rows.length; count++) left -= rows[count].height;
  return count;
}

/**
 * Draws the rows that fill the window, and more as it is scrolled; a new `subject` starts it over. FlashList measures
 * and draws rows beyond the window each time that they change, which doubles the time from a key to its results.
 * Each row gives its likely `height`, so that the window is filled in one pass.
 */
export function GrowingList({ subject, rows, renderRow, header, footer }) {
  const room = Math.max(useWindowDimensions().height - FRAME_HEIGHT, USUAL_ROW_HEIGHT);
  const [added, setAdded] = useState({ subject, rows: 0 });
  if (added.rows > 0 && added.subject !== subject) setAdded({ subject, rows: 0 });
  const count = countFilling(room, rows) + added.rows;
  const unfinished = count < rows.length;
  const view = useRef(null);
  const offset = useRef(0);

  useLayoutEffect(() => {
    if (offset.current > 0) view.current.scrollTo({ y: 0, animated: false });
    offset.current = 0;
  }, [subject]);

  function fill(contentHeight) {
    const wanted = offset.current > 0 ? offset.current + 2 * room : room;
    const missing = wanted - (contentHeight - room);
    if (unfinished && missing > 0) setAdded({ subject, rows: added.rows + Math.ceil(missing / USUAL_ROW_HEIGHT) });
  }

  function onScroll({ nativeEvent: { contentOffset, contentSize } }) {
    offset.current = contentOffset.y;
    fill(contentSize.height);
  }

  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={50}
      onScroll={onScroll}
      onContentSizeChange={(width, height) => fill(height)}
    >
      {header}
      {rows.slice(0, count).map(renderRow)}
      {/* Room to scroll into while the next rows are drawn. */}
      {unfinished ? <View style={{ height: room }} /> : footer}
    </ScrollView>
  );
}
