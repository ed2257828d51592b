import { useSheets } from '@/components/ui/sheet.store';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes.utils';
import { joinDetails } from '@/lib/number-format.utils';
import { useFocusHome } from '@/lib/use-focus-home';
import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';

/** A screen's first heading. It names the browser's tab, and focus starts there. */
export function PageTitle({
  children,
  className,
  ...props
}: ComponentProps<typeof Text> & { children: string }): ReactNode {
  const current = useIsFocused();
  const inFront = useSheets(
    sheets => current && sheets.every(({ closing }) => closing)
  );
  const app = t('common.appName');
  const heading = useFocusHome(inFront);

  return (
    <>
      {Platform.OS === 'web' && current && (
        <title>{joinDetails(children !== app && children, app)}</title>
      )}
      <Text
        {...props}
        ref={heading}
        role="heading"
        aria-level={1}
        className={classes('web:outline-none', className)}
      >
        {children}
      </Text>
    </>
  );
}
