import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { styled } from 'nativewind';
import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

// styled() works out every path through the props, which is too deep for an input's.
const StyleOnly = BottomSheetTextInput as ComponentType<{ style?: unknown }>;

export const SheetTextInput = styled(StyleOnly, {
  className: 'style'
}) as ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
