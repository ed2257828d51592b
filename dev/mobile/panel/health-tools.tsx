import { Button } from '@/components/ui/button';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { QuotaExceeded } from '@/services/health/health-store';
import {
  ANSWERS,
  isDuring,
  type FakeHealthStore
} from '@test/fakes/health-store';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

const LABELS = {
  healthConnect: 'Android',
  appleHealth: 'iOS',
  read: 'Reading',
  write: 'Writing',
  all: 'Grant',
  workouts: 'No heart rate',
  nothing: 'Deny'
};

const OUTINGS = [
  { title: 'Morning run', minutes: 42, hrAvg: 148, hrMax: 171 },
  { title: 'Ride to work', minutes: 28, hrAvg: 126, hrMax: 155 },
  { title: 'Hill walk', minutes: 95, hrAvg: 109, hrMax: 138 }
];

const HOUR_MS = 3_600_000;
const SPENT = { error: new QuotaExceeded('The quota is spent.'), after: 0 };

/** The first began three hours ago, and each further one a day earlier. */
function addOuting(health: FakeHealthStore, count: number): void {
  const { minutes, ...outing } = OUTINGS[count % OUTINGS.length]!;
  const start = Date.now() - (3 + 24 * count) * HOUR_MS;

  health.record({
    ...outing,
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(start + minutes * 60_000).toISOString()
  });
}

export function HealthTools({
  health
}: {
  health: FakeHealthStore;
}): ReactNode {
  const { kind, availability, allowed, fault, workouts, samples } = useStore(
    health.state
  );
  const { setState } = health.state;
  const written = workouts.filter(({ own }) => own);
  const others = workouts.length - written.length;

  return (
    <View className="gap-2 pt-2">
      <Button
        compact
        variant="outline"
        label={`Add another app’s workout (${others})`}
        onPress={() => addOuting(health, others)}
      />
      {(['read', 'write'] as const).map(access => (
        <Section key={access} label={LABELS[access]}>
          <Segments
            label={LABELS[access]}
            options={ANSWERS}
            labelOf={answer => LABELS[answer]}
            value={allowed[access]}
            onChange={answer => health.allow(access, answer)}
          />
        </Section>
      ))}
      <Section label="Written by Ironcue">
        {written.length === 0 && <Text tone="quiet">None yet.</Text>}
        <Ruled>
          {written.map(workout => (
            <ListRow
              key={workout.number}
              title={`Saved: ${workout.title || 'Strength training'}`}
              detail={`${new Date(workout.startedAt).toLocaleString()} · ${samples.filter(sample => isDuring(workout, sample)).length} readings`}
            />
          ))}
        </Ruled>
      </Section>
      <Section label="Phone (open Devices again to see it)">
        <Segments
          label="Phone"
          options={['healthConnect', 'appleHealth']}
          labelOf={option => LABELS[option]}
          value={kind}
          onChange={next => setState({ kind: next })}
        />
        <SwitchRow
          title="Health Connect is installed"
          on={availability === 'ready'}
          onChange={on =>
            setState({ availability: on ? 'ready' : 'needsInstall' })
          }
        />
        <SwitchRow
          title="Quota is spent"
          on={fault !== null}
          onChange={on => setState({ fault: on ? SPENT : null })}
        />
      </Section>
    </View>
  );
}
