import { Icon, Text } from '@shared/components';
import { useEffect, useRef, useState } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

const ACTION_WIDTH = 96;

/**
 * A row with an action behind each edge. SwipeRow knows only left and right, so it opens equally far both ways, and
 * the layout's direction decides which action lies where. The list reuses rows: `rowKey` says when to start closed.
 */
export function Swipeable({ rowKey, start, end, children }) {
  const row = useRef(null);
  const [swipedKey, setSwipedKey] = useState(null);
  useEffect(() => row.current.closeRowWithoutAnimation(), [rowKey]);

  const actionOf = ({ icon, label, tone, onPress }, ground) => (
    <Pressable
      role="button"
      className={`items-center justify-center gap-1 px-1 active:opacity-70 ${ground}`}
      style={{ width: ACTION_WIDTH }}
      onPress={() => {
        row.current.closeRow();
        onPress();
      }}
    >
      <Icon path={icon} tone={tone} />
      <Text variant="caption" bold tone={tone} align="center">
        {label}
      </Text>
    </Pressable>
  );

  return (
    <SwipeRow
      ref={row}
      leftOpenValue={ACTION_WIDTH}
      stopLeftSwipe={ACTION_WIDTH}
      rightOpenValue={-ACTION_WIDTH}
      stopRightSwipe={-ACTION_WIDTH}
      directionalDistanceChangeThreshold={12}
      closeOnRowPress={false}
      disableHiddenLayoutCalculation
      useNativeDriver={Platform.OS !== 'web'}
      swipeGestureBegan={() => setSwipedKey(rowKey)}
      onRowDidClose={() => setSwipedKey(null)}
    >
      <View className="flex-1 flex-row justify-between">
        {swipedKey === rowKey && actionOf(start, 'bg-success-tint')}
        {swipedKey === rowKey && actionOf(end, 'bg-danger-tint')}
      </View>
      <View>{children}</View>
    </SwipeRow>
  );
}
