import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes.utils';
import { haptic } from '@/lib/haptics';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  label: string;
  linked: boolean;
  onToggle(): void;
}

/** The rule between two rows, with the control that joins them. */
export function SupersetLink({ label, linked, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const tone = linked ? 'ember-ink' : 'quiet';
  const rule = (
    <View className={classes('h-px flex-1', !linked && 'bg-line')} />
  );

  return (
    <View className="flex-row items-center px-4">
      {rule}
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={linked}
        className="min-h-11 justify-center px-1"
        onPress={() => {
          haptic('selection');
          onToggle();
        }}
      >
        <View
          className={classes(
            'flex-row items-center gap-1.5 rounded-full border px-2.5 py-1',
            linked ? 'border-ember bg-ember-tint' : 'border-page bg-page'
          )}
        >
          <Icon glyph={Link2} tone={tone} size={14} />
          <Text variant="caption" weight="medium" tone={tone}>
            {t(linked ? 'templates.row.superset' : 'templates.row.unlinked')}
          </Text>
        </View>
      </Touchable>
      {rule}
    </View>
  );
}
