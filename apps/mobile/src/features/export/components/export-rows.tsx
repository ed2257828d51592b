import { ListRow, Ruled } from '@/components/ui/list-row';
import { Meter } from '@/components/ui/meter';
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
      return [
        t('exporting.done', { count: state.workouts }),
        state.unsynced && t('exporting.unsynced'),
        state.trainingOnly && t('exporting.trainingOnly')
      ]
        .filter(Boolean)
        .join(' ');
  }
}

function ExportRow({ format }: { format: ExportFormat }): ReactNode {
  const [state, start] = useExport(format);
  const busy = state.stage === 'syncing' || state.stage === 'writing';

  return (
    <View>
      <ListRow
        icon={ICONS[format]}
        title={t(`exporting.${format}.title`)}
        detail={detailOf(format, state)}
        trailing={null}
        aria-busy={busy}
        onPress={() => busy || start()}
      />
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
