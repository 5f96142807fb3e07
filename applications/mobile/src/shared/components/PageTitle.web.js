import { commonT } from '@shared/translations';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSettled } from './useSettled';

/** Names the browser's tab and its history after the present screen. */
export function PageTitle({ title }) {
  const [drawn] = useSettled(title);
  const shown = useIsFocused() && drawn;
  useEffect(() => {
    if (shown) document.title = [...new Set([title, commonT('appName')])].join(' · ');
  }, [shown, title]);
  return null;
}
