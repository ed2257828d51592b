import { IconButton } from '@/components/ui/button';
import type { Browsing } from '@/features/library/hooks/use-browsing';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  browsing: Browsing;
  canCreate: boolean;
}

export function BrowserActions({
  browsing: { mapOpen, toggleMap, create },
  canCreate
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <IconButton
        icon={PersonStanding}
        label={t('library.map.toggle')}
        aria-expanded={mapOpen}
        variant={mapOpen ? 'selected' : 'outline'}
        onPress={toggleMap}
      />
      {canCreate && (
        <IconButton
          icon={Plus}
          label={t('library.form.new')}
          variant="outline"
          onPress={create}
        />
      )}
    </>
  );
}
