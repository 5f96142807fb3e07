import { nameOf } from '@drug-directory/core/catalogue';
import { isMatch } from '@drug-directory/core/search';
import { likelyRowHeight, ProductRow } from '@features/product';
import { mdiFlaskOutline } from '@mdi/js';
import { ListRow, Text, View } from '@shared/components';
import { otherLanguage, useNameLanguage } from '@shared/settings';
import { memo } from 'react';
import { useT } from './translations';

const TWO_LINES_HEIGHT = 56;

export const heightOf = ({ kind, record }) =>
  kind === 'product' ? likelyRowHeight(record, { brief: true }) : TWO_LINES_HEIGHT;

const asRows = (kind, results) => results.map((result) => ({ kind, record: result.record, matched: isMatch(result) }));

/** The matches, and then the guesses under a heading of their own. */
export function rowsOf({ products = [], scientificNames = [] }) {
  const rows = [...asRows('name', scientificNames), ...asRows('product', products)];
  const guesses = rows.filter((row) => !row.matched);
  return [...rows.filter((row) => row.matched), ...(guesses.length > 0 ? [{ kind: 'heading' }] : []), ...guesses];
}

function SimilarHeading() {
  const t = useT();
  return (
    <View className="bg-warning-tint px-3 py-2">
      <Text role="heading" aria-level={2} variant="heading" tone="warning">
        {t('similar')}
      </Text>
      <Text variant="caption" tone="warning">
        {t('similarHint')}
      </Text>
    </View>
  );
}

function NameRow({ record, marked, onPress }) {
  const t = useT();
  const language = useNameLanguage();
  const [name, other] = [nameOf(record, language), nameOf(record, otherLanguage(language))];
  return (
    <View className="border-b border-line">
      <ListRow
        icon={mdiFlaskOutline}
        title={name}
        subtitle={other === name ? t('modes.scientific') : other}
        marked={marked}
        onPress={onPress}
      />
    </View>
  );
}

/** `onOpen(record, kind)` is called for a row that is pressed. */
export const ResultRow = memo(function ResultRow({ kind, record, matched, catalogue, onOpen }) {
  if (kind === 'heading') return <SimilarHeading />;
  const shared = { marked: matched, onPress: () => onOpen(record, kind) };
  if (kind === 'name') return <NameRow record={record} {...shared} />;
  return <ProductRow brief product={record} catalogue={catalogue} {...shared} />;
});
