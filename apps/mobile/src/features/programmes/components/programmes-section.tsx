import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { ProgrammeRow } from '@/features/programmes/components/programme-row';
import { useProgrammes } from '@/features/programmes/hooks/use-programmes';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const SHOWN = 3;

export function ProgrammesSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const programmes = useProgrammes();

  if (!programmes) {
    return null;
  }

  const empty = programmes.length === 0;
  const seeAll = {
    label: t('programmes.seeAll'),
    'aria-label': t('programmes.seeAllName'),
    onPress: () => navigation.navigate('Programmes')
  };

  return (
    <Section label={t('programmes.title')} action={empty ? undefined : seeAll}>
      {programmes.slice(0, SHOWN).map(programme => (
        <ProgrammeRow key={programme.id} programme={programme} />
      ))}
      <ListRow
        aria-label={t('programmes.new')}
        title={t('programmes.new')}
        detail={empty ? t('programmes.empty') : undefined}
        icon={Plus}
        tone="ember-ink"
        trailing={null}
        onPress={() => navigation.navigate('ProgrammeEditor')}
      />
      <ListRow
        aria-label={t('aiBuild.title')}
        title={t('aiBuild.title')}
        detail={empty ? t('aiBuild.offer') : undefined}
        icon={Sparkles}
        tone="ember-ink"
        trailing={null}
        onPress={() => navigation.navigate('AiBuild')}
      />
    </Section>
  );
}
