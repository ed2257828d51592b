import { Card } from '@/components/ui/card';
import { Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import type { PropsWithChildren, ReactNode } from 'react';

export function RowGroup({
  label,
  children
}: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <Section label={label}>
      <Card variant="rows">
        <Ruled>{children}</Ruled>
      </Card>
    </Section>
  );
}
