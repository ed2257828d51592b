import { ListRow, Ruled } from '@/components/ui/list-row';
import { Meter } from '@/components/ui/meter';
import { Text } from '@/components/ui/text';
import type { ExportFormat } from '@/features/export/export.repository';
import {
  useExport,
  type ExportState
} from '@/features/export/hooks/use-export';
import { t } from 'i18next';
import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const CAVEATS = ['unsynced', 'trainingOnly'] as const;
const ICONS = { json: FileDown, csv: FileSpreadsheet };

function detailOf(format: ExportFormat, state: ExportState): string {
  switch (state.stage) {
    case 'idle':
      return t(`exporting.${format}.detail`);
    case 'syncing':
      return t('exporting.syncing');
    case 'writing':
      return t('exporting.writing', { percent: state.percent });
    case 'done':
      return t('exporting.done', { count: state.workouts });
  }
}

function ExportRow({ format }: { format: ExportFormat }): ReactNode {
  const [state, start] = useExport(format);
  const busy = state.stage === 'syncing' || state.stage === 'writing';

  return (
    <View>
      <ListRow
        title={t(`exporting.${format}.title`)}
        detail={detailOf(format, state)}
        icon={ICONS[format]}
        trailing={null}
        aria-busy={busy}
        onPress={() => busy || start()}
      />
      {state.stage === 'done' &&
        CAVEATS.filter(caveat => state[caveat]).map(caveat => (
          <Text
            key={caveat}
            variant="small"
            tone="caution"
            className="-mt-2 pb-2.5"
          >
            {t(`exporting.${caveat}`)}
          </Text>
        ))}
      {busy && (
        <Meter
          className="mb-3"
          share={state.stage === 'writing' ? state.percent / 100 : 0}
        />
      )}
    </View>
  );
}

export function ExportRows(): ReactNode {
  return (
    <Ruled>
      <ExportRow format="json" />
      <ExportRow format="csv" />
    </Ruled>
  );
}
