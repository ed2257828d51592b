import { SheetTextInput } from '@/components/styled/sheet-text-input';
import { InSheetContext } from '@/components/ui/sheet.store';
import { MAX_CONTROL_SCALE } from '@/components/ui/text';
import { classes } from '@/lib/classes.utils';
import { useTheme } from '@/theme/theme';
import { TYPEFACES, type Weight } from '@/theme/typefaces';
import { use, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export interface TextEntryProps extends TextInputProps {
  ref?: Ref<TextInput>;
  weight?: Weight;
  /** Centred, with tabular digits. */
  numeric?: boolean;
}

// Below 16 px, Safari on a phone zooms in on a focused field.
const FONT_SIZE = 16;

/** An input with no frame or label. Forms use Field. */
export function TextEntry({
  weight = 'regular',
  numeric,
  className,
  style,
  ...props
}: TextEntryProps): ReactNode {
  const { palette } = useTheme();
  const Input = use(InSheetContext) ? SheetTextInput : TextInput;

  return (
    <Input
      placeholderTextColor={palette.quiet}
      cursorColor={palette.ember}
      maxFontSizeMultiplier={MAX_CONTROL_SCALE}
      {...props}
      className={classes('min-w-0 p-0 text-ink web:outline-none', className)}
      style={[
        { fontFamily: TYPEFACES[weight], fontSize: FONT_SIZE },
        numeric && { textAlign: 'center', fontVariant: ['tabular-nums'] },
        props.multiline && { verticalAlign: 'top' },
        style
      ]}
    />
  );
}
