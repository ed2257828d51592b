import { Platform, type ViewStyle } from 'react-native';

/** In a wide window a list reaches the screen's edges, so that the wheel works there too. */
export const REACH = Platform.select({
  web: {
    list: { marginHorizontal: 'calc(-1 * var(--page-margin, 0px))' },
    content: { marginHorizontal: 'var(--page-margin, 0px)' }
  }
}) as Record<'list' | 'content', ViewStyle> | undefined;
