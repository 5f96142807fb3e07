import { photoIdOf } from '@drug-directory/core/community';
import { mdiImageOffOutline, mdiLockOutline } from '@mdi/js';
import { api } from '@shared/api';
import { Button } from '@shared/components';
import { useSession } from '@shared/session';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { memo, useCallback, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { useT } from '../translations';

const FITTED = { width: '100%', height: 240 };
const ENLARGED = { width: 900, height: 900 };
const FILLING = { width: '100%', height: '100%' };

/** Memoised, because on the web each render fetches again. It stays off the disk, since it may show a patient or a CV. */
export const ServerImage = memo(function ServerImage({ url, ...props }) {
  const token = useSession((session) => session.token);
  const source = {
    uri: api.getUri({ url: `/photos/${photoIdOf(url)}` }),
    headers: { Authorization: `Bearer ${token}` },
  };
  return <Image source={source} cachePolicy="memory" style={FILLING} {...props} />;
});

/** A post's photo. A tap enlarges it, to be read by scrolling. */
export function Photo({ url }) {
  const t = useT();
  const signedIn = useSession((session) => Boolean(session.user));
  const [enlarged, setEnlarged] = useState(false);
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);

  if (!signedIn) {
    return (
      <Button
        variant="secondary"
        icon={mdiLockOutline}
        title={t('photo.signIn')}
        onPress={() => router.push('/sign-in')}
      />
    );
  }
  if (failed) {
    return (
      <Button
        variant="secondary"
        icon={mdiImageOffOutline}
        title={t('photo.failed')}
        onPress={() => setFailed(false)}
      />
    );
  }
  return (
    <ScrollView horizontal className="grow-0 rounded-xl bg-tint" contentContainerClassName="grow">
      <Pressable
        role="button"
        aria-label={t(enlarged ? 'photo.reduce' : 'photo.enlarge')}
        style={enlarged ? ENLARGED : FITTED}
        onPress={() => setEnlarged(!enlarged)}
      >
        <ServerImage url={url} accessibilityLabel={t('photo.name')} contentFit="contain" onError={fail} />
      </Pressable>
    </ScrollView>
  );
}
