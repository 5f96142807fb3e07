import { mdiArrowDown, mdiArrowUp } from '@mdi/js';
import { Chip, ChipRow } from '@shared/components';
import { useT } from '../translations';

export function SortBar({ offered, sort, onChoose }) {
  const t = useT();
  return (
    <ChipRow role="group" aria-label={t('sortBy')} className="border-b border-line bg-card py-0.5">
      {offered.map((by) => {
        const selected = by === sort.by;
        const label = t(`sorts.${by}`);
        return (
          <Chip
            key={by}
            label={label}
            aria-label={selected ? t(sort.descending ? 'descending' : 'ascending', { label }) : label}
            selected={selected}
            endIcon={selected && (sort.descending ? mdiArrowDown : mdiArrowUp)}
            onPress={() => onChoose(by)}
          />
        );
      })}
    </ChipRow>
  );
}
