import { mdiAlertCircleOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import { EmptyState, goHome, Screen, View } from '@shared/components';
import { useCommonT } from '@shared/translations';
import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { Providers } from './Providers';

export function NotFoundScreen() {
  const t = useCommonT();
  return (
    <Screen title={t('notFound.title')}>
      <EmptyState
        icon={mdiMapMarkerQuestionOutline}
        title={t('notFound.message')}
        action={{ title: t('goHome'), onPress: goHome }}
      />
    </Screen>
  );
}

function Crash({ error, retry }) {
  const t = useCommonT();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="danger"
        title={t('crashed')}
        message={error.message}
        action={{ title: t('retry'), onPress: retry }}
      />
    </View>
  );
}

/** Stands in for the whole app, providers included, after a screen has thrown. */
export const CrashScreen = (props) => (
  <Providers>
    <Crash {...props} />
  </Providers>
);
