import type { Equipment, Muscle } from '@ironcue/domain/records/exercise';
import { t } from 'i18next';

export function muscleName(muscle: Muscle): string {
  return t(`library.muscles.${muscle}`);
}

export function muscleNames(muscles: Muscle[]): string {
  return muscles.map(muscleName).join(', ');
}

export function equipmentName(equipment: Equipment): string {
  return t(`library.equipment.${equipment}`);
}
