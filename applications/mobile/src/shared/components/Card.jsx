import { mdiChevronRight } from '@mdi/js';
import { tintOf, useColors } from '@shared/theme';
import { Pressable, View } from './elements';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';

export function Card({ onPress, flush = false, className = '', ...props }) {
  const look = `rounded-2xl bg-card ${flush ? 'overflow-hidden' : 'gap-2 p-4'} ${className}`;
  if (!onPress) return <View className={look} {...props} />;
  return <Pressable role="button" onPress={onPress} className={`${look} active:opacity-70`} {...props} />;
}

export function SectionTitle({ title, children }) {
  return (
    <View className="flex-row items-center justify-between gap-2 px-1 pt-2">
      <Text role="heading" aria-level={2} variant="heading" className="shrink">
        {title}
      </Text>
      {children && <View className="shrink">{children}</View>}
    </View>
  );
}

export const Divider = () => <View className="h-px bg-line" />;

export function ListRow({ title, subtitle, marked, icon, tone, end, onPress, ...props }) {
  const look = 'min-h-[52px] flex-row items-center gap-3 bg-card px-4 py-2';
  const content = (
    <>
      {icon && <IconTile path={icon} size={36} tone={tone} />}
      <View className="flex-1">
        <Text bold tone="heading" marked={marked}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="muted" marked={marked}>
            {subtitle}
          </Text>
        )}
      </View>
      {end === undefined ? onPress && <Icon path={mdiChevronRight} size={20} tone="outline" mirror /> : end}
    </>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className={`${look} active:bg-tint`} {...props}>
      {content}
    </Pressable>
  ) : (
    <View className={look} {...props}>
      {content}
    </View>
  );
}

/** A tinted line of advice or warning. */
export function Notice({ message, icon, tone = 'primary', className = 'rounded-xl py-2', ...props }) {
  const backgroundColor = tintOf(useColors(), tone);
  return (
    <View className={`flex-row items-center gap-2 px-3 ${className}`} style={{ backgroundColor }} {...props}>
      {icon && <Icon path={icon} size={16} tone={tone} />}
      <Text variant="caption" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
