import { nameOf } from '@drug-directory/core/catalogue';
import { countryLabel, formLabel, strengthLabel } from '@drug-directory/core/composition';
import { choicesOf } from '@drug-directory/core/listing';
import { mdiChevronDown } from '@mdi/js';
import { useCatalogue } from '@shared/catalogue';
import { Chip, ChipRow, PickerSheet } from '@shared/components';
import { otherLanguage, useUiLanguage } from '@shared/settings';
import { useMemo, useState } from 'react';
import { useT } from '../translations';

const companyName = (record, language) => record && nameOf(record, language);

const LABELS = {
  strength: strengthLabel,
  form: formLabel,
  agent: (product, language, { agencies }) => companyName(agencies.get(product.agencyId), language),
  maker: (product, language, { manufacturers }) => companyName(manufacturers.get(product.manufacturerId), language),
  country: (product, language) => countryLabel(product.country, language),
};

const ANY = 'any value';

function FacetPicker({ facet, products, chosen, onChoose, onClose }) {
  const t = useT();
  const language = useUiLanguage();
  const catalogue = useCatalogue();
  const options = useMemo(() => {
    const choices = choicesOf(products, facet, chosen).map(({ key, count, example }) => ({
      value: key,
      count,
      label: LABELS[facet](example, language, catalogue) ?? t('unknown'),
      keywords: [LABELS[facet](example, otherLanguage(language), catalogue)],
    }));
    return [{ value: ANY, label: t('all'), count: choices.reduce((sum, { count }) => sum + count, 0) }, ...choices];
  }, [products, facet, chosen, language, catalogue, t]);
  return (
    <PickerSheet
      visible
      title={t(`facets.${facet}`)}
      options={options}
      value={chosen[facet] === undefined ? ANY : chosen[facet]}
      onSelect={(value) => onChoose({ ...chosen, [facet]: value === ANY ? undefined : value })}
      onClose={onClose}
    />
  );
}

/** `example` is any product that the chosen facets leave; it gives their labels. */
export function FacetBar({ facets, example, ...choosing }) {
  const t = useT();
  const language = useUiLanguage();
  const catalogue = useCatalogue();
  const [open, setOpen] = useState(null);
  return (
    <>
      <ChipRow role="group" aria-label={t('filter')}>
        {facets.map((facet) => {
          const name = t(`facets.${facet}`);
          const selected = choosing.chosen[facet] !== undefined;
          const value = selected && example && (LABELS[facet](example, language, catalogue) ?? t('unknown'));
          return (
            <Chip
              key={facet}
              label={value || name}
              aria-label={value ? `${name}: ${value}` : name}
              selected={selected}
              endIcon={mdiChevronDown}
              onPress={() => setOpen(facet)}
            />
          );
        })}
      </ChipRow>
      {open && <FacetPicker facet={open} onClose={() => setOpen(null)} {...choosing} />}
    </>
  );
}
