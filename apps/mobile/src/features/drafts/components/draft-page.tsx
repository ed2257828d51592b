import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { PageHeader } from '@/components/ui/headers';
import { showActions } from '@/components/ui/menu';
import { Screen } from '@/components/ui/screen';
import { NothingHere } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/lib/number-format.utils';
import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileX from 'lucide-react-native/icons/file-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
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
  actions: { duplicate(): unknown; remove(storedName: string): unknown };
  /** Menu entries above Duplicate and Delete. */
  menu?: Parameters<typeof showActions>[1];
}

/** The frame round an editor, which also tells when its record was deleted elsewhere. */
export function DraftPage({
  kind,
  isNew,
  stored,
  unsaved,
  size,
  footer,
  actions,
  menu = [],
  children
}: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleted = !isNew && stored === null;
  const title = t(`${kind}.editor.${isNew ? 'newTitle' : 'title'}`);

  function openMenu(name: string): Promise<void> {
    return showActions(name, [
      ...menu,
      {
        label: t('templates.editor.duplicate'),
        detail: unsaved ? t('templates.editor.duplicateUnsaved') : undefined,
        icon: Copy,
        run: actions.duplicate
      },
      {
        label: t('common.delete'),
        icon: Trash2,
        danger: true,
        run: () => actions.remove(name)
      }
    ]);
  }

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
              onPress={() => openMenu(stored.name)}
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
