import { Chip, ChipRow } from '@shared/components';

/** One choice among a list's filters, above the list. `children` are further chips in the same row. */
export function FilterChips({ options, value, onChange, children }) {
  return (
    <ChipRow className="-mx-3">
      {children}
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
