import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

export const goHome = () => router.dismissTo('/');

/** A screen that was opened by its link has nothing behind it. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Leaves a screen once its work is `done`. A slow answer may come when the user is elsewhere, and must not move them. */
export function useLeaveWhen(done) {
  const leaving = useIsFocused() && done;
  useEffect(() => {
    if (leaving) goBack();
  }, [leaving]);
}
