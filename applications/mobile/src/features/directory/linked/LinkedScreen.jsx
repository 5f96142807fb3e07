import { AgentContact } from '@features/product';
import { mdiClose, mdiFilterOutline, mdiMagnify, mdiShareVariantOutline } from '@mdi/js';
import { useCatalogue, useSyncStatus } from '@shared/catalogue';
import {
  CatalogueRequired,
  EmptyState,
  HeaderButton,
  HomeButton,
  IncompleteNotice,
  Screen,
  SearchBox,
} from '@shared/components';
import { NotFoundScreen } from '@shared/frame';
import { useLanguages } from '@shared/settings';
import { shareText } from '@shared/sharing';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { filterRecords } from '../filtering';
import { bothNamesOf, languageOf, LISTS } from '../lists';
import { useT } from '../translations';
import { ClinicalLinks } from './ClinicalLinks';
import { LinkedNames } from './LinkedNames';
import { LinkedProducts } from './LinkedProducts';

const FILTER_FROM = 10;

const BODIES = { products: LinkedProducts, scientificNames: LinkedNames };

const INTROS = {
  'scientific-names': ClinicalLinks,
  agencies: ({ record }) => <AgentContact agency={record} className="border-b border-line bg-card px-3 pb-1 pt-2" />,
};

function Linked({ list, record }) {
  const t = useT();
  const catalogue = useCatalogue();
  const [name, otherName] = bothNamesOf(record, languageOf(list, useLanguages()));
  // Null while the filter box is closed.
  const [typed, setTyped] = useState(null);
  const query = useDeferredValue(typed ?? '');
  const all = useMemo(() => list.linked(catalogue, record.id), [list, catalogue, record.id]);
  const items = useMemo(() => filterRecords(all, query), [all, query]);
  const [Body, Intro] = [BODIES[list.linksTo], INTROS[list.path]];
  const filtering = typed !== null;
  const actions = (
    <>
      {all.length >= FILTER_FROM && (
        <HeaderButton
          icon={filtering ? mdiClose : mdiMagnify}
          label={t(filtering ? 'close' : 'filterPrompt')}
          onPress={() => setTyped(filtering ? null : '')}
        />
      )}
      {list.drugNames && (
        <HeaderButton
          icon={mdiShareVariantOutline}
          label={t('share')}
          onPress={() => shareText(name, `/${list.path}/${record.id}`)}
        />
      )}
      <HomeButton />
    </>
  );
  const filter = filtering && (
    <SearchBox
      autoFocus
      icon={mdiFilterOutline}
      value={typed}
      onChangeText={setTyped}
      placeholder={t('filterPrompt')}
    />
  );
  return (
    <Screen
      title={name}
      subtitle={list.termKind ? t(`lists.${list.path}`) : otherName}
      actions={actions}
      header={filter}
      scroll={false}
    >
      <IncompleteNotice stream={list.stream} className="py-1" />
      <Body list={list} items={items} query={query} intro={Intro && <Intro record={record} />} />
    </Screen>
  );
}

function Missing({ list }) {
  const t = useT();
  const { complete } = useSyncStatus(list.stream);
  return (
    <Screen title={t(`lists.${list.path}`)}>
      <CatalogueRequired stream={list.stream}>
        <EmptyState title={t(complete ? 'missing' : 'notDownloaded')} />
      </CatalogueRequired>
    </Screen>
  );
}

export function LinkedScreen() {
  const { list: path, id } = useLocalSearchParams();
  const catalogue = useCatalogue();
  const list = LISTS.get(path);
  if (!list?.linked) return <NotFoundScreen />;
  const record = list.find(catalogue, id);
  return record ? <Linked key={`${path} ${id}`} list={list} record={record} /> : <Missing list={list} />;
}
