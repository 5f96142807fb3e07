import { Dialog, Pressable, Text, View } from '@shared/components';
import { useState } from 'react';
import { useT } from '../translations';

/** A button that opens the list's letters. `letters` maps the index of a row to the letter that starts there. */
export function LetterIndex({ letters, onJump }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const [first] = letters.values();
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('letterIndex')}
        onPress={() => setOpen(true)}
        className="min-h-11 min-w-12 items-center justify-center rounded-xl bg-card px-2 active:opacity-70"
      >
        <Text variant="label" tone="primary">
          {first > 'Z' ? 'أ–ي' : 'A–Z'}
        </Text>
      </Pressable>
      <Dialog visible={open} title={t('letterIndex')} onClose={() => setOpen(false)}>
        <View className="-mx-1 flex-row flex-wrap">
          {[...letters].map(([index, letter]) => (
            <Pressable
              key={letter}
              role="button"
              onPress={() => {
                setOpen(false);
                onJump(index);
              }}
              className="min-h-12 w-1/5 items-center justify-center rounded-xl border-2 border-card bg-tint active:bg-sky"
            >
              <Text variant="title" tone="primary">
                {letter}
              </Text>
            </Pressable>
          ))}
        </View>
      </Dialog>
    </>
  );
}
