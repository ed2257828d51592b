import { askToConfirm } from '@/components/ui/question';
import { attempt, toast } from '@/components/ui/toast';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { useOfferUpdate } from '@/features/assignments/hooks/use-offer-update';
import type {
  OpenProgramme,
  ProgrammeSource
} from '@/features/programmes/hooks/use-programme-draft';
import {
  eraseProgramme,
  programmesQuery,
  storeProgramme
} from '@/features/programmes/programmes.repository';
import type { ScreenProps } from '@/lib/routes';
import { useStore, useUser } from '@/providers/account-context';
import { Refusal } from '@ironcue/domain/problems';
import { copyOfProgramme } from '@ironcue/domain/programmes/copy';
import {
  firstMissing,
  type TemplatesById
} from '@ironcue/domain/programmes/draft';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

export interface ProgrammeActions {
  save(): Promise<void>;
  start(): Promise<void>;
  assign(): Promise<void>;
  duplicate(): Promise<void>;
  remove(name: string): Promise<void>;
}

export function useProgrammeActions(
  { id, stored, storedTemplates }: ProgrammeSource,
  { draft, unsaved, check, forget }: OpenProgramme,
  templates: TemplatesById
): ProgrammeActions {
  const store = useStore();
  const user = useUser();
  const navigation =
    useNavigation<ScreenProps<'ProgrammeEditor'>['navigation']>();
  const offerUpdate = useOfferUpdate();
  const allowLeaving = useLeaveGuard(unsaved, forget);

  function leave(go: () => void): void {
    // A second tap finds the screen gone.
    if (navigation.isFocused()) {
      allowLeaving();
      go();
    }
  }

  async function ifNamed(work: () => Promise<void>): Promise<void> {
    if (check()) {
      await attempt(work);
    }
  }

  async function write(): Promise<void> {
    await storeProgramme(store, id, draft);

    for (const { id: templateId } of draft.templates) {
      if (storedTemplates.some(template => template.id === templateId)) {
        await offerUpdate({ templateId }, 'later');
      }
    }
  }

  async function saveAnd(
    go: () => void,
    offer: 'now' | 'later'
  ): Promise<void> {
    if (unsaved) {
      await write();
    }

    await forget();
    leave(() => {
      go();

      if (stored && unsaved) {
        void offerUpdate({ programmeId: id }, offer);
      }
    });
  }

  function schedule(to: { clientId?: string }): Promise<void> {
    if (draft.weeks.every(({ days }) => days.length === 0)) {
      throw new Refusal('programme_empty');
    }

    if (firstMissing(draft.weeks, templates)) {
      throw new Refusal('programme_template');
    }

    const beneath = navigation.getState().routes.at(-2);
    const { clientId } = (beneath?.params ?? {}) as typeof to;
    // That form has its people chosen already, and picks this programme up.
    const formWaits =
      beneath?.name === 'Assign' &&
      (clientId === user.id) === (to.clientId === user.id);

    return saveAnd(
      () =>
        formWaits
          ? navigation.goBack()
          : navigation.replace('Assign', { programmeId: id, ...to }),
      'later'
    );
  }

  function goBack(message: string): void {
    navigation.goBack();
    toast(message);
  }

  return {
    save: () =>
      ifNamed(() => saveAnd(() => goBack(t('programmes.editor.saved')), 'now')),
    start: () => ifNamed(() => schedule({ clientId: user.id })),
    assign: () => ifNamed(() => schedule({})),
    duplicate: () =>
      ifNamed(async () => {
        const programmeId = randomUUID();
        const programmes = await programmesQuery.read(store);
        const copy = copyOfProgramme(draft, {
          templates,
          programmeNames: programmes.map(({ name }) => name),
          suffix: t('templates.editor.copySuffix'),
          newId: randomUUID
        });

        await storeProgramme(store, programmeId, copy);
        await forget();
        navigation.setParams({ programmeId });
        toast(t('programmes.editor.duplicated'));
      }),
    async remove(name) {
      if (
        await askToConfirm({
          title: t('templates.delete.title', { name }),
          message: t('programmes.editor.deleteMessage'),
          confirm: t('common.delete'),
          danger: true
        })
      ) {
        await eraseProgramme(store, id);
        leave(() => goBack(t('programmes.editor.deleted')));
        await forget();
      }
    }
  };
}
