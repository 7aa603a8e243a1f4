import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { OptionRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { Saying } from '../../features/sayings/saying';
import { listFacetValues, type SayingFacet } from '../../features/sayings/sayingFilter';

interface FacetChipProps {
  facet: SayingFacet;
  sayings: Saying[] | undefined;
  value: string | null;
  onChange: (value: string | null) => void;
}

/** A filter by author or by category, chosen in a sheet. */
export function FacetChip({ facet, sayings, value, onChange }: FacetChipProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => [null, ...listFacetValues(sayings ?? [], facet)], [sayings, facet]);

  function selectOption(option: string | null): void {
    onChange(option);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={value ?? t(`sayings.${facet}`)}
        icon={ChevronDown}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t(`sayings.${facet}`)} onClose={() => setIsOpen(false)}>
        <Card hasRows>
          {options.map((option) => (
            <OptionRow
              key={option}
              title={option ?? t('sayings.all')}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}
