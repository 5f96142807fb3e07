import { createContext, use } from 'react';
import { palettes } from './palettes';

export { FONT_FILES, fontFamily, TYPE_SCALE } from './fonts';
export { palettes };

export const ColorsContext = createContext(palettes.light);

/** The current palette, for the places that a class cannot reach: drawings and other libraries' props. */
export const useColors = () => use(ColorsContext);

/** The pale ground that goes with a tone. */
export const tintOf = (colors, tone) => colors[`${tone}-tint`] ?? (tone === 'primary' ? colors.tint : colors.page);
