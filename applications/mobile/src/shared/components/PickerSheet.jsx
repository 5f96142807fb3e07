import { filterByName } from '@drug-directory/core/search';
import { mdiCheck } from '@mdi/js';
import { useCommonT } from '@shared/translations';
import { useState } from 'react';
import { ListRow } from './Card';
import { Icon } from './Icon';
import { SearchBox } from './Input';
import { Sheet } from './Sheet';
import { Text } from './Text';

const FILTER_FROM = 9;
const MOST_SHOWN = 50;

const namesOf = ({ label, detail, keywords = [] }) => [label, detail, ...keywords];

const OptionEnd = ({ count, chosen }) => (
  <>
    {chosen && <Icon path={mdiCheck} tone="primary" />}
    {count !== undefined && <Text tone="muted">{count}</Text>}
  </>
);

function OpenPicker({ title, options, value, onSelect, onClose }) {
  const t = useCommonT();
  const [query, setQuery] = useState('');
  const matches = query.trim() === '' ? options : filterByName(options, query, namesOf);
  const filter = options.length >= FILTER_FROM && (
    <SearchBox outlined value={query} onChangeText={setQuery} placeholder={t('filter')} />
  );
  return (
    <Sheet visible title={title} onClose={onClose} header={filter}>
      {matches.slice(0, MOST_SHOWN).map((option) => (
        <ListRow
          key={option.value}
          title={option.label}
          subtitle={option.detail}
          end={<OptionEnd count={option.count} chosen={option.value === value} />}
          onPress={() => {
            onSelect(option.value);
            onClose();
          }}
        />
      ))}
      {(matches.length === 0 || matches.length > MOST_SHOWN) && (
        <Text tone="muted" align="center" className="p-4">
          {t(matches.length === 0 ? 'noMatches' : 'typeForMore')}
        </Text>
      )}
    </Sheet>
  );
}

/** `options` are `{ value, label, detail, keywords, count }`. A long list gets a filter that takes either script. */
export const PickerSheet = ({ visible, ...props }) => (visible ? <OpenPicker {...props} /> : null);
