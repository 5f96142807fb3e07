import { commonT } from '@shared/translations';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Names the browser's tab and its history after the present screen. */
export function usePageTitle(title) {
  useFocusEffect(
    useCallback(() => {
      document.title = [...new Set([title, commonT('appName')])].join(' · ');
    }, [title]),
  );
}
