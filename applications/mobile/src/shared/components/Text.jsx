import { hasArabic } from '@drug-directory/core/text';
import { useIsRtl } from '@shared/settings';
import { fontFamily, TYPE_SCALE, useColors } from '@shared/theme';
import { Platform, Text as NativeText } from 'react-native';
import { Marks } from './Marks';

const WEB = Platform.OS === 'web';
// Arabic letters sit smaller than Poppins' at one size.
const ARABIC_SIZE_GAIN = 1;

const holdsArabic = (children) =>
  Array.isArray(children) ? children.some(holdsArabic) : typeof children === 'string' && hasArabic(children);

/** `script` aligns a paragraph as its own language does. Phones mirror left and right themselves; browsers do not. */
function textAlignOf(align, rtl, arabic) {
  if (align === 'script') return textAlignOf(arabic === rtl ? 'start' : 'end', rtl);
  if (align === 'center') return 'center';
  return (align === 'end') === (WEB && rtl) ? 'left' : 'right';
}

/** Lines up with the interface's direction, while its words keep the order of their own script. */
export function Text({ variant = 'body', tone, bold, align = 'start', marked, style, children, ...props }) {
  const colors = useColors();
  const rtl = useIsRtl();
  const scale = TYPE_SCALE[variant];
  const arabic = holdsArabic(children);
  const direction = arabic ? (rtl ? 'rtl' : 'auto') : 'ltr';
  const look = {
    color: colors[tone ?? (scale.bold ? 'heading' : 'ink')],
    fontFamily: fontFamily({ arabic: arabic || rtl, bold: bold ?? scale.bold }),
    fontSize: scale.fontSize + (arabic || rtl ? ARABIC_SIZE_GAIN : 0),
    lineHeight: scale.lineHeight,
    textAlign: textAlignOf(align, rtl, arabic),
    ...(!WEB && { writingDirection: direction }),
  };
  return (
    <NativeText dir={direction} style={[look, style]} {...props}>
      {marked ? <Marks name={children} /> : children}
    </NativeText>
  );
}
