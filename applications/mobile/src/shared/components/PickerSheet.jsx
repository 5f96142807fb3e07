import { filterByName } from '@drug-directory/core/search';
import { mdiCheck } from '@mdi/js';
import { useCommonT } from '@shared/translations';
import { ListRow } from './Card';
import { Icon } from './Icon';
import { SearchSheet } from './SearchSheet';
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

function Options({ query, options, value, onSelect, onClose }) {
  const t = useCommonT();
  const matches = query.trim() === '' ? options : filterByName(options, query, namesOf);
  return (
    <>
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
    </>
  );
}

/** `options` are `{ value, label, detail, keywords, count }`. A long list gets a filter that takes either script. */
export function PickerSheet({ visible, title, ...props }) {
  const t = useCommonT();
  if (!visible) return null;
  return (
    <SearchSheet title={title} placeholder={props.options.length >= FILTER_FROM && t('filter')} onClose={props.onClose}>
      {(query) => <Options query={query} {...props} />}
    </SearchSheet>
  );
}
