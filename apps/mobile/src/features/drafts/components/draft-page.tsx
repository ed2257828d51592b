import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PageHeader } from '@/components/ui/headers';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/number-format.utils';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props extends PropsWithChildren {
  /** Whose `editor` strings to use. */
  kind: 'templates' | 'programmes';
  isNew: boolean;
  stored: { name: string } | null;
  unsaved: boolean;
  /** Such as "6 exercises". */
  size: string;
  footer: ReactNode;
  onMenu(storedName: string): void;
}

/** The frame round an editor, which also tells when its record was deleted elsewhere. */
export function DraftPage({
  kind,
  isNew,
  stored,
  unsaved,
  size,
  footer,
  onMenu,
  children
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleted = !isNew && stored === null;
  const title = t(`${kind}.editor.${isNew ? 'newTitle' : 'title'}`);

  if (deleted && !unsaved) {
    return (
      <Screen header={<PageHeader title={title} />}>
        <NothingHere
          className="grow"
          icon={FileX}
          message={t(`${kind}.editor.gone`)}
          action={{
            label: t('templates.editor.toToday'),
            onPress: () =>
              navigation.navigate('Home', { screen: 'Today' }, { pop: true })
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <PageHeader
          title={title}
          subtitle={joinDetails(size, unsaved && t('templates.editor.unsaved'))}
        >
          {stored && (
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={() => onMenu(stored.name)}
            />
          )}
        </PageHeader>
      }
      footer={footer}
    >
      {deleted && (
        <Card variant="caution" role="alert" className="mx-4 mt-4">
          <Text variant="small">{t(`${kind}.editor.goneUnsaved`)}</Text>
        </Card>
      )}
      {children}
    </Screen>
  );
}
