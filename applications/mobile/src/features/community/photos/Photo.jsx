import { mdiImageOffOutline, mdiLockOutline } from '@mdi/js';
import { Button, Pressable, View } from '@shared/components';
import { useSession } from '@shared/session';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform, ScrollView } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useT } from '../translations';
import { usePhoto } from './usePhoto';

const FITTED = { flexGrow: 1, height: 320 };
const ENLARGED_WIDTH = 800;
// A prescription's drug names are in Latin letters, so an enlarged photo starts at its left in either interface.
const LEFT_TO_RIGHT = Platform.select({ web: { dir: 'ltr' }, default: { style: { direction: 'ltr' } } });
const FILLING = { flex: 1 };

/** Fills its parent, with a spinner until there is a `uri`. */
export function Picture({ uri, ...props }) {
  const t = useT();
  if (!uri) return <ActivityIndicator aria-label={t('loading')} style={FILLING} />;
  return <Image source={uri} accessibilityLabel={t('photo.name')} cachePolicy="none" style={FILLING} {...props} />;
}

/** A post's photo. A tap enlarges it, to be read by scrolling. */
export function Photo({ url }) {
  const t = useT();
  const signedIn = useSession((session) => Boolean(session.user));
  const photo = usePhoto(url, signedIn);
  const [enlarged, setEnlarged] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1);

  if (!signedIn) {
    return (
      <Button
        variant="secondary"
        icon={mdiLockOutline}
        title={t('photo.signIn')}
        onPress={() => router.navigate('/sign-in')}
      />
    );
  }
  if (photo.isError) {
    return (
      <Button variant="secondary" icon={mdiImageOffOutline} title={t('photo.failed')} onPress={() => photo.refetch()} />
    );
  }
  return (
    <View {...LEFT_TO_RIGHT}>
      <ScrollView horizontal className="grow-0 rounded-xl bg-tint" contentContainerClassName="grow">
        <Pressable
          role="button"
          aria-label={t(enlarged ? 'photo.reduce' : 'photo.enlarge')}
          style={enlarged ? { width: ENLARGED_WIDTH, aspectRatio } : FITTED}
          onPress={() => setEnlarged(!enlarged)}
        >
          <Picture
            uri={photo.data}
            contentFit="contain"
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          />
        </Pressable>
      </ScrollView>
    </View>
  );
}
