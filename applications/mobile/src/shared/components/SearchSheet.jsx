import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { View } from './elements';
import { SearchBox } from './Input';
import { Sheet } from './Sheet';

// The text is held inside the sheet. From outside it would come late, through a portal, and quick typing would lose letters.
function Searching({ placeholder, autoFocus, children }) {
  const [text, setText] = useState('');
  const searched = useDeferredValue(text);
  const box = useRef(null);
  useEffect(() => {
    // A browser would scroll the whole app towards a box that is still sliding in.
    if (autoFocus) box.current.focus({ preventScroll: true });
  }, [autoFocus]);
  return (
    <>
      {placeholder && (
        <View className="px-4 pb-2">
          <SearchBox ref={box} outlined value={text} onChangeText={setText} placeholder={placeholder} />
        </View>
      )}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
        {children(searched)}
      </BottomSheetScrollView>
    </>
  );
}

/** A tall sheet of rows, which `children(text)` draws. With a `placeholder` it has a search box. */
export const SearchSheet = ({ title, onClose, ...props }) => (
  <Sheet tall title={title} onClose={onClose}>
    <Searching {...props} />
  </Sheet>
);
