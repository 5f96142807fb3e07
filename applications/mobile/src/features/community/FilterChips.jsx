import { Chip } from '@shared/components';
import { View } from 'react-native';

/** One choice among a list's filters, above the list. `children` are further chips in the same row. */
export function FilterChips({ options, value, onChange, children }) {
  return (
    <View className="flex-row flex-wrap gap-x-1.5">
      {children}
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
