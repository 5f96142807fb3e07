import { tintOf, useColors } from '@shared/theme';
import { Platform } from 'react-native';
import { Pressable, SidewaysScroll, View } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';

function selectionState(role, selected) {
  if (selected === undefined) return {};
  if (role === 'radio' || role === 'checkbox') return { 'aria-checked': selected };
  return { [Platform.OS === 'web' && role === 'button' ? 'aria-pressed' : 'aria-selected']: selected };
}

/** The pill is 34 points high, inside a touch target of 44. */
export function Chip({ label, icon, endIcon, selected, role = 'button', ...props }) {
  const tone = selected ? 'on-primary' : 'ink';
  return (
    <Pressable
      role={role}
      className="min-h-11 max-w-full justify-center active:opacity-60"
      {...selectionState(role, selected)}
      {...props}
    >
      <View
        className={`min-h-[34px] min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3 ${selected ? 'border-primary bg-primary' : 'border-line bg-card'}`}
      >
        {icon && <Icon path={icon} size={16} tone={selected ? tone : 'primary'} />}
        <Text variant="label" bold={Boolean(selected)} tone={tone} className="shrink">
          {label}
        </Text>
        {endIcon && <Icon path={endIcon} size={16} tone={tone} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children, ...props }) {
  return (
    <View {...props}>
      <SidewaysScroll className="gap-1.5 px-3">{children}</SidewaysScroll>
    </View>
  );
}

/** One choice among a list's filters. `children` are further chips at the start of the row. */
export function FilterChips({ options, value, onChange, children }) {
  return (
    <ChipRow className="pt-1">
      {children}
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

export function Badge({ label, icon, tone = 'primary' }) {
  const backgroundColor = tintOf(useColors(), tone);
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-md px-1.5 py-px"
      style={{ backgroundColor }}
    >
      {icon && <Icon path={icon} size={12} tone={tone} />}
      <Text variant="micro" bold tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
