import { useSettled } from '@shared/components';
import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

/**
 * The router writes the browser's first history entry before the screens have keys, so Back would make them anew and
 * lose a list's place. Any change of state rewrites the entry.
 */
export function FirstHistoryEntry() {
  const navigation = useNavigationContainerRef();
  const [started] = useSettled('start');
  useEffect(() => {
    if (started) navigation.setParams({});
  }, [started, navigation]);
  return null;
}
