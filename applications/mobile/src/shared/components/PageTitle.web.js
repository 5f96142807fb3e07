import { commonT } from '@shared/translations';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Names the browser's tab and its history after the present screen. */
export function PageTitle({ title }) {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = [...new Set([title, commonT('appName')])].join(' · ');
  }, [focused, title]);
  return null;
}
