import { nameOf, termsOfScientificName } from '@drug-directory/core/catalogue';
import { sortByName } from '@drug-directory/core/listing';
import { mdiAlertOutline, mdiChevronDown, mdiChevronUp, mdiStethoscope } from '@mdi/js';
import { useCatalogue } from '@shared/catalogue';
import { Button, Chip, Icon, IncompleteNotice, Pressable, Text, View } from '@shared/components';
import { useUiLanguage } from '@shared/settings';
import { router } from 'expo-router';
import { useState } from 'react';
import { LISTS } from '../lists';
import { useT } from '../translations';

const TERM_LISTS = [...LISTS.values()].filter((list) => list.termKind);

function Terms({ list, terms }) {
  const t = useT();
  const language = useUiLanguage();
  const title = t(`lists.${list.path}`);
  const own = sortByName(
    terms.filter(({ kind }) => kind === list.termKind),
    'name',
    language,
  );
  return (
    <View role="group" aria-label={title}>
      <Text variant="micro" tone="muted">
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-x-1.5">
        {own.map((term) => (
          <Chip
            key={term.id}
            role="link"
            label={nameOf(term, language)}
            onPress={() => router.navigate(`/${list.path}/${term.id}`)}
          />
        ))}
        {own.length === 0 && <Text variant="caption">{t('noneRecorded')}</Text>}
      </View>
    </View>
  );
}

/** Folded at first, since the trade names are what the screen is opened for. */
export function ClinicalLinks({ record }) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const terms = termsOfScientificName(useCatalogue(), record.id);
  if (terms.length === 0) return null;
  return (
    <View className="border-b border-line bg-card">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="min-h-11 flex-row items-center gap-2 px-3 active:bg-tint"
      >
        <Icon path={mdiStethoscope} size={18} tone="primary" />
        <Text variant="label" tone="primary" className="flex-1">
          {t('clinical')}
        </Text>
        <Icon path={open ? mdiChevronUp : mdiChevronDown} size={20} tone="primary" />
      </Pressable>
      {open && (
        <View className="gap-2 px-3 pb-3">
          <IncompleteNotice stream="clinical" />
          {TERM_LISTS.map((list) => (
            <Terms key={list.path} list={list} terms={terms} />
          ))}
          <Button
            variant="secondary"
            icon={mdiAlertOutline}
            title={t('checkInteractions')}
            onPress={() => router.navigate(`/interactions?a=${record.id}`)}
          />
        </View>
      )}
    </View>
  );
}
