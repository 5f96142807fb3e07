import { formFamilyOf } from '@drug-directory/core/composition';
import {
  mdiBottleTonicOutline,
  mdiLotionOutline,
  mdiNeedle,
  mdiPackageVariantClosed,
  mdiPill,
  mdiSpray,
  mdiWaterOutline,
} from '@mdi/js';
import { Drawing } from '@shared/components';
import { tintOf, useColors } from '@shared/theme';
import { memo } from 'react';

const TWO_TABLETS =
  'M8 2.5a6.5 6.5 0 0 0 0 13zm1.5 0v13a6.5 6.5 0 0 0 0-13zM11.5 16.7a5.5 5.5 0 0 1 11 0zm0 1.4a5.5 5.5 0 0 0 11 0z';

const FAMILIES = {
  tablet: { tone: 'primary', glyph: TWO_TABLETS },
  capsule: { tone: 'success', glyph: mdiPill },
  liquid: { tone: 'warning', glyph: mdiBottleTonicOutline },
  drops: { tone: 'teal', glyph: mdiWaterOutline },
  inhaled: { tone: 'teal', glyph: mdiSpray },
  injection: { tone: 'rose', glyph: mdiNeedle },
  topical: { tone: 'violet', glyph: mdiLotionOutline },
  other: { tone: 'muted', glyph: mdiPackageVariantClosed },
};

const CARTON = 'M1 1h26a12 12 0 0 1 12 12v34H13A12 12 0 0 1 1 35z';
const BAND = 'M1.7 39H39v8H13a12 12 0 0 1-11.3-8z';

const Carton = memo(function Carton({ family, active, size }) {
  const colors = useColors();
  const tone = active ? family.tone : 'muted';
  const paths = [
    { d: CARTON, fill: tintOf(colors, tone), stroke: colors[tone], strokeWidth: 1.2 },
    { d: BAND, fill: colors[tone] },
    { d: family.glyph, fill: colors[tone], transform: 'translate(8 8.5)' },
  ];
  return <Drawing width={size} height={size * 1.2} viewBox="0 0 40 48" paths={paths} />;
});

/** A carton in the colour of the product's kind of form. `size` is its width. */
export const DrawnPack = ({ product, size = 40 }) => (
  <Carton family={FAMILIES[formFamilyOf(product)]} active={product.active} size={size} />
);
