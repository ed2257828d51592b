import { Chip } from '@/components/ui/chip';
import {
  chooseEquipment,
  chooseMuscle
} from '@/features/library/components/choose-traits';
import type { Browsing } from '@/features/library/hooks/use-browsing';
import { equipmentName, muscleName } from '@/features/library/traits.utils';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

interface MenuChipProps<Value> {
  label: string;
  choose: (title: string) => Promise<Value | undefined>;
  labelOf: (option: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function MenuChip<Value extends string>({
  label,
  choose,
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
      onPress={async () => onChange(await choose(label))}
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
            choose={chooseMuscle}
            labelOf={muscleName}
            value={filters.muscle}
            onChange={muscle => filter({ muscle })}
          />
          <MenuChip
            label={t('library.browse.equipment')}
            choose={chooseEquipment}
            labelOf={equipmentName}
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
