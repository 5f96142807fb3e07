import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { goBack } from '../navigation';

const askBeforeUnload = (event) => event.preventDefault();

function backThroughRouter(event) {
  const goesBack =
    event.navigationType === 'traverse' && event.destination.index < window.navigation.currentEntry.index;
  if (!goesBack || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  goBack();
}

/** The browser's Back and reload pass the router by, and would drop `unsaved` text without its question. */
export function useBrowserExits(unsaved) {
  useFocusEffect(
    useCallback(() => {
      if (!unsaved) return undefined;
      const listening = new AbortController();
      window.addEventListener('beforeunload', askBeforeUnload, { signal: listening.signal });
      window.navigation?.addEventListener('navigate', backThroughRouter, { signal: listening.signal });
      return () => listening.abort();
    }, [unsaved]),
  );
}
