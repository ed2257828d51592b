import { Ruled } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import {
  SHARING_SWITCHES,
  type Sharing
} from '@ironcue/domain/coaching/invite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  sharing: Sharing;
  onChange(name: keyof Sharing, on: boolean): void;
}

export function SharingSwitches({ sharing, onChange }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Ruled>
      {SHARING_SWITCHES.map(name => (
        <SwitchRow
          key={name}
          title={t(`trainer.sharing.${name}.title`)}
          detail={t(`trainer.sharing.${name}.detail`)}
          on={sharing[name]}
          onChange={on => onChange(name, on)}
        />
      ))}
    </Ruled>
  );
}
