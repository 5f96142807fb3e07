import { hasArabic } from '@drug-directory/core/text';
import { useIsRtl } from '@shared/settings';
import { fontFamily, TYPE_SCALE, useColors } from '@shared/theme';
import { Platform, StyleSheet } from 'react-native';
import { Marks } from './Marks';
import { textElement } from './elements';

const WEB = Platform.OS === 'web';
// Arabic letters sit smaller than Poppins' at one size.
const ARABIC_SIZE_GAIN = 1;
// They also reach lower: a clipped line would lose the dots that tell ي from ى.
const ARABIC_LINE_GAIN = 3;

const holdsArabic = (children) =>
  Array.isArray(children) ? children.some(holdsArabic) : typeof children === 'string' && hasArabic(children);

/** `script` aligns a paragraph as its own language does. Phones mirror left and right themselves; browsers do not. */
function textAlignOf(align, rtl, arabic) {
  if (align === 'script') return textAlignOf(arabic === rtl ? 'start' : 'end', rtl);
  if (align === 'center') return 'center';
  return (align === 'end') === (WEB && rtl) ? 'left' : 'right';
}

const directionOf = (arabic, rtl) => (arabic ? (rtl ? 'rtl' : 'auto') : 'ltr');

const looks = new Map();

/** A registered style is worked out once, where an inline one is converted again for every text of every row. */
function lookOf(variant, color, bold, align, arabic, rtl) {
  const key = `${variant} ${color} ${bold} ${align} ${arabic} ${rtl}`;
  if (!looks.has(key)) {
    const { fontSize, lineHeight } = TYPE_SCALE[variant];
    const look = {
      color,
      fontFamily: fontFamily({ arabic: arabic || rtl, bold }),
      fontSize: fontSize + (arabic || rtl ? ARABIC_SIZE_GAIN : 0),
      lineHeight: lineHeight + (arabic || rtl ? ARABIC_LINE_GAIN : 0),
      textAlign: textAlignOf(align, rtl, arabic),
      ...(!WEB && { writingDirection: directionOf(arabic, rtl) }),
    };
    looks.set(key, StyleSheet.create({ look }).look);
  }
  return looks.get(key);
}

/** Lines up with the interface's direction, while its words keep the order of their own script. */
export function Text({ variant = 'body', tone, bold, align = 'start', marked, style, children, ...props }) {
  const colors = useColors();
  const rtl = useIsRtl();
  const scale = TYPE_SCALE[variant];
  const arabic = holdsArabic(children);
  const color = colors[tone ?? (scale.bold ? 'heading' : 'ink')];
  const look = lookOf(variant, color, bold ?? scale.bold, align, arabic, rtl);
  return textElement({
    dir: directionOf(arabic, rtl),
    style: style ? [look, style] : look,
    ...props,
    children: marked ? <Marks name={children} /> : children,
  });
}
