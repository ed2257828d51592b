import { Icon, type Glyph } from '@/components/ui/icon';
import { MAX_CONTROL_SCALE, Text } from '@/components/ui/text';
import { TextEntry, type TextEntryProps } from '@/components/ui/text-entry';
import { classes } from '@/lib/classes.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useAnnouncement } from '@/lib/use-announcement';
import { cva } from 'class-variance-authority';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

const NOTE_HEIGHT = 96;

const frameOf = cva(
  'flex-row items-center gap-2 rounded-input border border-line bg-surface pl-3.5',
  {
    variants: {
      focused: { true: 'border-ember web:outline web:outline-ember' },
      invalid: { true: 'border-alert web:outline-alert' }
    }
  }
);

interface LabelledProps {
  label: string;
  /** For a field whose purpose is plain, such as search. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

export function ErrorText({ children }: { children?: string }): ReactNode {
  useAnnouncement(children);

  return children ? (
    <Text role="alert" variant="small" tone="alert">
      {children}
    </Text>
  ) : null;
}

/** A label above any control, and its hint or error below. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  className,
  children
}: PropsWithChildren<LabelledProps>): ReactNode {
  return (
    <View className={classes('gap-1.5', className)}>
      {!hideLabel && (
        <Text variant="small" weight="medium">
          {label}
        </Text>
      )}
      {children}
      <ErrorText>{error}</ErrorText>
      {hint && !error ? (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface FieldProps extends TextEntryProps, LabelledProps {
  icon?: Glyph;
  unit?: string;
  /** A control inside the frame, after the text. */
  trailing?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  icon,
  unit,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);

  return (
    <Labelled {...{ label, hideLabel, hint, error, className }}>
      <View
        className={classes(
          frameOf({ focused, invalid: Boolean(error) }),
          !trailing && 'pr-3.5'
        )}
      >
        {icon && <Icon glyph={icon} tone="quiet" size={18} />}
        <TextEntry
          aria-label={label}
          accessibilityHint={joinDetails(unit, error ?? hint)}
          aria-invalid={Boolean(error)}
          style={
            props.multiline && {
              minHeight:
                NOTE_HEIGHT *
                Math.min(PixelRatio.getFontScale(), MAX_CONTROL_SCALE)
            }
          }
          {...props}
          className={classes(
            'flex-1',
            props.multiline ? 'py-3' : 'min-h-[46px] web:text-ellipsis'
          )}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {unit ? (
          <Text tone="quiet" maxFontSizeMultiplier={MAX_CONTROL_SCALE}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Labelled>
  );
}
