import { equivalentsOf, variantsOf, whyNoEquivalents } from '@drug-directory/core/composition';
import { sortProducts } from '@drug-directory/core/listing';
import { mdiInformationOutline } from '@mdi/js';
import { usePriceOf, useSyncStatus } from '@shared/catalogue';
import { Badge, Button, Card, IncompleteNotice, Notice, SectionTitle, Text } from '@shared/components';
import { useSession } from '@shared/session';
import { useNameLanguage } from '@shared/settings';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { ProductRow } from '../ProductRow';
import { useT } from '../translations';

const SHOWN_AT_FIRST = 4;

function Products({ label, products }) {
  const t = useT();
  const [all, setAll] = useState(false);
  const shown = all ? products : products.slice(0, SHOWN_AT_FIRST);
  return (
    <Card flush role="group" aria-label={label}>
      {shown.map((product) => (
        <ProductRow key={product.id} product={product} underName />
      ))}
      {shown.length < products.length && (
        <Button variant="text" title={t('showAll', { total: products.length })} onPress={() => setAll(true)} />
      )}
    </Card>
  );
}

function NoEquivalents({ product, catalogue }) {
  const t = useT();
  const { reason, field } = whyNoEquivalents(catalogue, product);
  const { complete } = useSyncStatus();
  const [firstName] = product.scientificNameIds;
  if (!complete) return null;
  return (
    <Card>
      <Text>{t(`noEquivalents.${field ?? reason}`)}</Text>
      {firstName && (
        <Button
          variant="secondary"
          title={t('sameScientificName')}
          onPress={() => router.navigate(`/scientific-names/${firstName}`)}
        />
      )}
    </Card>
  );
}

export function Alternatives({ product, catalogue }) {
  const t = useT();
  const paid = useSession((session) => session.paid);
  const language = useNameLanguage();
  const priceOf = usePriceOf();
  const equivalents = useMemo(
    () => sortProducts(equivalentsOf(catalogue, product), { by: paid ? 'unitPrice' : 'name', language, priceOf }),
    [catalogue, product, paid, language, priceOf],
  );
  const variants = useMemo(() => variantsOf(catalogue, product), [catalogue, product]);
  return (
    <>
      <SectionTitle title={t('equivalents')}>
        {paid && equivalents.length > 1 && <Badge tone="success" label={t('cheapestFirst')} />}
      </SectionTitle>
      <IncompleteNotice />
      {equivalents.length > 0 ? (
        <Products label={t('equivalents')} products={equivalents} />
      ) : (
        <NoEquivalents product={product} catalogue={catalogue} />
      )}
      <Notice icon={mdiInformationOutline} message={t('substitution')} />
      {variants.length > 0 && (
        <>
          <SectionTitle title={t('variants')} />
          <Products label={t('variants')} products={variants} />
        </>
      )}
    </>
  );
}
