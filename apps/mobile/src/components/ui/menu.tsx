import { Icon, type Glyph } from '@/components/ui/icon';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { openSheet } from '@/components/ui/sheet.store';
import { attempt } from '@/components/ui/toast';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

interface Item {
  label: string;
  detail?: string;
}

interface Action extends Item {
  icon: Glyph;
  danger?: boolean;
  run(): unknown;
}

/** Runs the chosen action, with a toast if it fails. False entries are left out. */
export async function showActions(
  title: string,
  actions: (Action | false)[]
): Promise<void> {
  const chosen = await openSheet<Action>({
    title,
    render: close => (
      <Ruled>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                aria-label={action.label}
                accessibilityHint={action.detail}
                title={action.label}
                detail={action.detail}
                icon={action.icon}
                tone={action.danger ? 'alert' : undefined}
                trailing={null}
                className="min-h-12"
                onPress={() => close(action)}
              />
            )
        )}
      </Ruled>
    )
  });

  await attempt(() => chosen?.run());
}

/** One of a list, with the current one ticked. Undefined if dismissed. */
export function chooseOne<Value>(
  title: string,
  options: (Item & { value: Value })[],
  current?: Value
): Promise<Value | undefined> {
  return openSheet<Value>({
    title,
    render: close => (
      <View role="radiogroup" aria-label={title}>
        <Ruled>
          {options.map(({ label, detail, value }, index) => (
            <ListRow
              key={index}
              role="radio"
              aria-label={label}
              accessibilityHint={detail}
              aria-checked={value === current}
              title={label}
              detail={detail}
              trailing={
                value === current ? (
                  <Icon glyph={Check} tone="ember-ink" />
                ) : null
              }
              className="min-h-12"
              onPress={() => close(value)}
            />
          ))}
        </Ruled>
      </View>
    )
  });
}
