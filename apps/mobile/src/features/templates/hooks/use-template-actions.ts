import { askToConfirm } from '@/components/ui/question';
import { attempt, toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { useOfferUpdate } from '@/features/assignments/hooks/use-offer-update';
import { programmesQuery } from '@/features/programmes/programmes.repository';
import { deletionText } from '@/features/templates/deletion-text.utils';
import type { OpenDraft } from '@/features/templates/hooks/use-template-draft';
import {
  eraseTemplate,
  storeTemplate
} from '@/features/templates/templates.repository';
import { useStartWorkout } from '@/features/workout/hooks/use-start-workout';
import type { ScreenProps } from '@/lib/routes';
import { useStore } from '@/providers/account-context';
import type { TemplateData } from '@ironcue/domain/records/template';
import { nameWithSuffix } from '@ironcue/domain/templates/draft';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

interface TemplateActions {
  save(): Promise<void>;
  start(): Promise<void>;
  assign(): Promise<void>;
  duplicate(): Promise<void>;
  remove(name: string): Promise<void>;
}

export function useTemplateActions(
  id: string,
  { unsaved, check, forget }: OpenDraft,
  existing: boolean
): TemplateActions {
  const store = useStore();
  const navigation =
    useNavigation<ScreenProps<'TemplateEditor'>['navigation']>();
  const startWorkout = useStartWorkout();
  const offerUpdate = useOfferUpdate();
  const allowLeaving = useLeaveGuard(unsaved, forget);

  function leave(message: string): void {
    // A second tap must not go back twice.
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
      toast(message);
    }
  }

  async function ifValid(
    work: (template: TemplateData) => Promise<void>
  ): Promise<void> {
    const template = check();

    if (template) {
      await attempt(() => work(template));
    }
  }

  async function saveAs(
    targetId: string,
    template: TemplateData
  ): Promise<void> {
    await storeTemplate(store, targetId, template);
    await forget();
  }

  async function saveEdit(
    template: TemplateData,
    offer: 'now' | 'later'
  ): Promise<void> {
    await saveAs(id, template);

    if (existing && unsaved) {
      void offerUpdate({ templateId: id }, offer);
    }
  }

  return {
    save: () =>
      ifValid(async template => {
        await saveEdit(template, 'now');
        leave(t('templates.editor.saved'));
      }),
    start: () =>
      ifValid(async template => {
        await saveEdit(template, 'later');
        allowLeaving();
        await startWorkout({ template: { ...template, id } });

        // Still here if the question about a workout in progress was dismissed.
        if (navigation.isFocused()) {
          navigation.setParams({ templateId: id });
        }
      }),
    assign: () =>
      ifValid(async template => {
        if (unsaved) {
          await saveEdit(template, 'now');
        }

        navigation.navigate('Assign', { templateId: id });
      }),
    duplicate: () =>
      ifValid(async ({ name, items }) => {
        const templateId = randomUUID();

        await saveAs(templateId, {
          name: nameWithSuffix(name, t('templates.editor.copySuffix')),
          items
        });
        navigation.setParams({ templateId });
        toast(t('templates.editor.duplicated'));
      }),
    async remove(name) {
      const confirmed = await askToConfirm({
        title: t('templates.delete.title', { name }),
        message: deletionText(id, await programmesQuery.read(store)),
        confirm: t('common.delete'),
        danger: true
      });

      if (confirmed) {
        await eraseTemplate(store, id);
        leave(t('templates.editor.deleted'));
        await forget();
      }
    }
  };
}
