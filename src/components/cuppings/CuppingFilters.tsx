import { useTranslation } from 'react-i18next';

import type { SessionFilters } from '../../data/queries';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';

const FILTER_NAMES = ['mine', 'shared', 'open', 'closed'] as const;

interface CuppingFiltersProps {
  filters: SessionFilters;
  onChange(filters: SessionFilters): void;
}

export function CuppingFilters({ filters, onChange }: CuppingFiltersProps) {
  const { t } = useTranslation();
  return (
    <ChipRow isScrollable>
      {FILTER_NAMES.map(name => (
        <Chip
          key={name}
          label={t(`cuppings.filters.${name}`)}
          isSelected={filters[name]}
          onPress={() => onChange({ ...filters, [name]: !filters[name] })}
        />
      ))}
    </ChipRow>
  );
}
