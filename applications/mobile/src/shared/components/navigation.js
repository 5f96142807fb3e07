import { router, useIsFocused, useNavigationContainerRef } from 'expo-router';
import { useCallback, useEffect } from 'react';

export const goHome = () => router.dismissTo('/');

/** A screen that was opened by its link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/**
 * Gives a function that opens the entry `id` of one of the directory's lists. It names the route, since the router
 * would build the patterns of all routes to read an address, at every press.
 */
export function useOpen() {
  const navigation = useNavigationContainerRef();
  return useCallback(
    (list, id) =>
      list === 'products'
        ? navigation.navigate('products/[id]', { id })
        : navigation.navigate('[list]/[id]', { list, id }),
    [navigation],
  );
}

/** Leaves a screen once its work is `done`. A slow answer may come when the user is elsewhere, and must not move them. */
export function useLeaveWhen(done) {
  const leaving = useIsFocused() && done;
  useEffect(() => {
    if (leaving) goBack();
  }, [leaving]);
}
