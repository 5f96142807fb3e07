import { ingredientsOf } from '@drug-directory/core/composition';
import { mdiFlaskOutline } from '@mdi/js';
import { Button, Card } from '@shared/components';
import { useNameLanguage } from '@shared/settings';
import { useState } from 'react';
import { useT } from '../translations';
import { withSalt } from '../wording';
import { LinkedFact } from './LinkedFact';

// A multivitamin's twenty substances would push its agent and maker off the screen.
const SHOWN_AT_FIRST = 4;

export function Composition({ product, catalogue }) {
  const t = useT();
  const [all, setAll] = useState(false);
  const ingredients = ingredientsOf(catalogue, product, useNameLanguage());
  const shown = all ? ingredients : ingredients.slice(0, SHOWN_AT_FIRST);
  const heading = { icon: mdiFlaskOutline, tone: 'violet', label: t('field.scientificName') };
  return (
    <Card flush className="py-1">
      {ingredients.length === 0 && <LinkedFact {...heading} />}
      {shown.map((ingredient, index) => (
        <LinkedFact
          key={ingredient.id}
          {...(index === 0 && heading)}
          value={withSalt(ingredient)}
          amount={ingredient.amount}
          href={`/scientific-names/${ingredient.id}`}
        />
      ))}
      {shown.length < ingredients.length && (
        <Button variant="text" title={t('showAll', { total: ingredients.length })} onPress={() => setAll(true)} />
      )}
    </Card>
  );
}
