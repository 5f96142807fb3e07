import { useIsRtl } from '@shared/settings';
import { tintOf, useColors } from '@shared/theme';
import { memo } from 'react';
import { Drawing } from './Drawing';
import { View } from './elements';

const MIRRORED = { transform: 'scaleX(-1)' };

/** `path` comes from @mdi/js. Arrows take `mirror`, and then point the other way in Arabic. */
export const Icon = memo(function Icon({ path, size = 22, tone = 'ink', mirror = false }) {
  const colors = useColors();
  const rtl = useIsRtl();
  const style = mirror && rtl ? MIRRORED : undefined;
  return (
    <Drawing width={size} height={size} viewBox="0 0 24 24" paths={[{ d: path, fill: colors[tone] }]} style={style} />
  );
});

export const IconTile = memo(function IconTile({ path, size = 40, tone = 'primary' }) {
  const backgroundColor = tintOf(useColors(), tone);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon path={path} size={size * 0.55} tone={tone} />
    </View>
  );
});
