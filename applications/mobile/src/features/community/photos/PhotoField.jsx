import { PHOTO_TOO_LARGE, photoUrlOf } from '@drug-directory/core/community';
import { mdiCameraOutline, mdiDeleteOutline, mdiImageOutline } from '@mdi/js';
import { Button, IconButton, Labelled, View } from '@shared/components';
import { useUiLanguage } from '@shared/settings';
import { useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { PermissionNotice } from '../PermissionNotice';
import { useT } from '../translations';
import { Picture } from './Photo';
import { pickPhoto } from './pickPhoto';
import { usePhoto } from './usePhoto';

const SOURCE_ICONS = { camera: mdiCameraOutline, gallery: mdiImageOutline };

function Thumbnail({ url, base64, onRemove }) {
  const t = useT();
  const stored = usePhoto(url, !base64);
  return (
    <View className="items-center">
      <View className="h-24 w-24 overflow-hidden rounded-xl bg-tint">
        <Picture uri={base64 ? `data:image/jpeg;base64,${base64}` : stored.data} />
      </View>
      <IconButton icon={mdiDeleteOutline} tone="danger" label={t('photo.remove')} onPress={onRemove} />
    </View>
  );
}

function Problem({ problem, source }) {
  const t = useT();
  const language = useUiLanguage();
  const messages = {
    denied: t(`photo.denied.${source}`),
    tooLarge: PHOTO_TOO_LARGE[language],
    unreadable: t('photo.unreadable'),
  };
  return <PermissionNotice message={messages[problem]} denied={problem === 'denied'} />;
}

/**
 * The field `name` holds a list of photo URLs, or with `most` of 1 a single one. A new photo gets its URL here,
 * and its picture waits under that URL in the form's `pictures` until the post is sent.
 */
export function PhotoField({ form, name, most, label, hint }) {
  const t = useT();
  const [attempt, setAttempt] = useState({});
  const pictures = useStore(form.store, (state) => state.values.pictures);
  const value = useStore(form.store, (state) => state.values[name]);
  const urls = [value ?? []].flat();

  function setPhotos(nextUrls, nextPictures) {
    form.setFieldValue('pictures', nextPictures);
    form.setFieldValue(name, most === 1 ? (nextUrls[0] ?? null) : nextUrls);
  }

  async function add(source) {
    setAttempt({ source, busy: true });
    const { base64, problem } = await pickPhoto(source);
    setAttempt({ source, problem });
    if (!base64) return;
    const url = photoUrlOf(randomUUID());
    const now = form.state.values;
    setPhotos([now[name] ?? [], url].flat().slice(-most), { ...now.pictures, [url]: base64 });
  }

  function remove(url) {
    const { [url]: removed, ...others } = pictures;
    setPhotos(
      urls.filter((other) => other !== url),
      others,
    );
  }

  return (
    <Labelled label={label} hint={hint}>
      <View className="flex-row flex-wrap gap-2">
        {urls.map((url) => (
          <Thumbnail key={url} url={url} base64={pictures[url]} onRemove={() => remove(url)} />
        ))}
      </View>
      {urls.length < most && (
        <View className="flex-row gap-2">
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Button
              key={source}
              variant="secondary"
              icon={icon}
              title={t(`photo.${source}`)}
              loading={attempt.busy && attempt.source === source}
              className="flex-1"
              onPress={() => add(source)}
            />
          ))}
        </View>
      )}
      {attempt.problem && <Problem {...attempt} />}
    </Labelled>
  );
}
