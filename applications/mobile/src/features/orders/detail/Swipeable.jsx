import { Icon, Pressable, Text, View } from '@shared/components';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { useT } from '../translations';

const ACTION_WIDTH = 96;

function Action({ icon, label, tone, ground, onPress, close }) {
  return (
    <Pressable
      role="button"
      className={`items-center justify-center gap-1 px-1 active:opacity-70 ${ground}`}
      style={{ width: ACTION_WIDTH }}
      onPress={() => {
        close();
        onPress();
      }}
    >
      <Icon path={icon} tone={tone} />
      <Text variant="caption" bold tone={tone} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

/**
 * A row with an action behind each edge. SwipeRow knows only left and right, so it opens equally far both ways, and
 * the layout's direction decides which action lies where. The list reuses rows: `rowKey` says when to start closed.
 */
export function Swipeable({ rowKey, start, end, children }) {
  const t = useT();
  const row = useRef(null);
  const [swiped, setSwiped] = useState(false);
  const close = () => row.current.closeRow();
  useEffect(() => row.current.closeRowWithoutAnimation(), [rowKey]);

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
      swipeGestureBegan={() => setSwiped(true)}
      onRowDidClose={() => setSwiped(false)}
    >
      <View className="flex-1 flex-row justify-between">
        {swiped && <Action {...start} ground="bg-success-tint" close={close} />}
        {swiped && <Action {...end} ground="bg-danger-tint" close={close} />}
      </View>
      <View className="relative select-none">
        {children}
        {/* The cover also keeps the end of a mouse's drag from pressing what is under it. */}
        {swiped && <Pressable role="button" aria-label={t('close')} className="absolute inset-0" onPress={close} />}
      </View>
    </SwipeRow>
  );
}
