import { Hairline, ListRow } from '@/components/ui/list-row';
import { LongList } from '@/components/ui/long-list';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { MatchRow } from '@/features/import/components/match-row';
import { PreviewFacts } from '@/features/import/components/preview-facts';
import { StepButtons } from '@/features/import/components/step-buttons';
import { StepScreen } from '@/features/import/components/step-screen';
import { useImportFlow } from '@/features/import/hooks/use-import-flow';
import { useRematch } from '@/features/import/hooks/use-rematch';
import {
  formatCounts,
  presentNotice
} from '@/features/import/import-format.utils';
import type { Notice, StepOf } from '@/features/import/import.types';
import { gainOf } from '@/features/import/preview.utils';
import type { ExerciseMatch } from '@ironcue/domain/import/reading.types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const LISTS = ['matches', 'skipped', 'changed'] as const;

export function PreviewStep({ preview }: StepOf<'previewing'>): ReactNode {
  const { t } = useTranslation();
  const { confirm } = useImportFlow();
  const rematch = useRematch();
  const lists = LISTS.filter(name => preview[name].length > 0);
  const [list, setList] = useState(lists[0]);
  const gain = gainOf(preview);
  const anyNew = formatCounts(gain) !== '';

  return (
    <StepScreen
      scroll={false}
      fileName={preview.file.name}
      footer={
        <StepButtons
          label={
            gain.sessions
              ? t('importing.preview.confirm', { count: gain.sessions })
              : t(`importing.preview.${anyNew ? 'confirmRest' : 'nothingNew'}`)
          }
          disabled={!anyNew}
          onPress={() => confirm(preview)}
        />
      }
    >
      <LongList<ExerciseMatch | Notice>
        data={list ? preview[list] : []}
        keyExtractor={(_, index) => `${list}/${index}`}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 16 }}
        ItemSeparatorComponent={Hairline}
        ListHeaderComponent={
          <View className="gap-3 pb-1">
            <PreviewFacts preview={preview} />
            {list && (
              <View>
                {lists.length > 1 ? (
                  <Segments
                    className="mt-1 mb-3"
                    label={t('importing.lists.label')}
                    options={lists}
                    labelOf={name => t(`importing.lists.${name}.title`)}
                    value={list}
                    onChange={setList}
                  />
                ) : (
                  <Section label={t(`importing.lists.${list}.title`)} />
                )}
                <Text variant="small" tone="quiet">
                  {t(`importing.lists.${list}.help`, {
                    matched: preview.matches.filter(each => each.match).length,
                    names: preview.matches.length
                  })}
                </Text>
              </View>
            )}
          </View>
        }
        renderItem={({ item }) =>
          'logged' in item ? (
            <MatchRow item={item} onPress={rematch} />
          ) : (
            <ListRow {...presentNotice(item)} />
          )
        }
      />
    </StepScreen>
  );
}
