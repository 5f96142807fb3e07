import { Chip, ChipRow } from '@shared/components';
import { useT } from './translations';

/** `labels` is the group of strings that names the values. */
export function FilterChips({ values, labels, value, onChange }) {
  const t = useT();
  return (
    <ChipRow className="pt-1">
      {values.map((choice) => (
        <Chip
          key={choice}
          label={t(`${labels}.${choice}`)}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </ChipRow>
  );
}
