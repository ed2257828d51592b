import { ChipChoice } from '@/components/ui/chip';
import { Ruled } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import type {
  FakeConditions,
  FakeMonitor
} from '@test/fakes/heart-rate-monitor';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

const SWITCHES = [
  ['on', 'Monitor on'],
  ['bluetooth', 'Bluetooth on'],
  ['permitted', 'Bluetooth allowed']
] as const;

const READINGS: Record<FakeConditions['readings'], string> = {
  good: 'Good',
  noContact: 'No contact',
  tooHigh: '300 bpm',
  truncated: 'Truncated',
  silent: 'Silent'
};

export function MonitorTools({ monitor }: { monitor: FakeMonitor }): ReactNode {
  const conditions = useStore(monitor.conditions);

  return (
    <View className="gap-2">
      <Ruled>
        {SWITCHES.map(([name, title]) => (
          <SwitchRow
            key={name}
            title={title}
            on={conditions[name]}
            onChange={on => monitor.set({ [name]: on })}
          />
        ))}
      </Ruled>
      <ChipChoice
        label="Readings"
        options={Object.keys(READINGS) as FakeConditions['readings'][]}
        labelOf={readings => READINGS[readings]}
        value={conditions.readings}
        onChange={readings => monitor.set({ readings })}
      />
    </View>
  );
}
