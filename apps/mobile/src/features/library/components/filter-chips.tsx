import { Chip } from '@/components/ui/chip';
import { chooseOne } from '@/components/ui/menu';
import type { Browsing } from '@/features/library/hooks/use-browsing';
import { EQUIPMENT, MUSCLES } from '@ironcue/domain/records/exercise';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

interface MenuChipProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function MenuChip<Value extends string>({
  label,
  options,
  labelOf,
  value,
  onChange
}: MenuChipProps<Value>): ReactNode {
  const { t } = useTranslation();

  return value ? (
    <Chip
      selected
      icon={X}
      label={labelOf(value)}
      aria-label={t('library.browse.removeFilter', { name: labelOf(value) })}
      onPress={() => onChange(undefined)}
    />
  ) : (
    <Chip
      icon={ChevronDown}
      label={label}
      onPress={async () =>
        onChange(
          await chooseOne(
            label,
            options.map(option => ({ label: labelOf(option), value: option }))
          )
        )
      }
    />
  );
}

export function FilterChips({
  filters,
  filter
}: Pick<Browsing, 'filters' | 'filter'>): ReactNode {
  const { t } = useTranslation();

  return (
    <View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row gap-2 px-4">
          <MenuChip
            label={t('library.browse.muscle')}
            options={MUSCLES}
            labelOf={muscle => t(`library.muscles.${muscle}`)}
            value={filters.muscle}
            onChange={muscle => filter({ muscle })}
          />
          <MenuChip
            label={t('library.browse.equipment')}
            options={EQUIPMENT}
            labelOf={equipment => t(`library.equipment.${equipment}`)}
            value={filters.equipment}
            onChange={equipment => filter({ equipment })}
          />
          {(['recent', 'own'] as const).map(only => (
            <Chip
              key={only}
              role="checkbox"
              label={t(`library.browse.${only}`)}
              selected={filters.only === only}
              onPress={() =>
                filter({ only: filters.only === only ? undefined : only })
              }
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
