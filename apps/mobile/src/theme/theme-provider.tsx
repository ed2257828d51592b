import { useServices } from '@/providers/services-context';
import colors from '@/theme/colors.json';
import { tellSystem } from '@/theme/system-scheme';
import { THEME_CHOICES, ThemeContext, type ThemeChoice } from '@/theme/theme';
import { FONT_FILES } from '@/theme/typefaces';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { VariableContextProvider } from 'nativewind';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode
} from 'react';
import { useColorScheme, View } from 'react-native';

const KEY = 'theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { device } = useServices().storage;
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [choice, setChoice] = useState<ThemeChoice>();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = !choice || choice === 'system' ? system : choice;
  const palette = colors[scheme];

  useEffect(() => {
    device.get(KEY).then(
      saved =>
        setChoice(THEME_CHOICES.find(known => known === saved) ?? 'system'),
      () => setChoice('system')
    );
  }, [device]);

  useEffect(() => {
    tellSystem(choice ?? 'system');
    void setBackgroundColorAsync(palette.page);
  }, [choice, palette]);

  function choose(next: ThemeChoice): Promise<void> {
    setChoice(next);

    return device.set(KEY, next);
  }

  if (!choice || !(fontsLoaded || fontError)) {
    return null;
  }

  const variables = Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--${name}`, value])
  );

  return (
    <ThemeContext value={{ choice, scheme, palette, choose }}>
      <VariableContextProvider value={variables}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1 bg-page">{children}</View>
      </VariableContextProvider>
    </ThemeContext>
  );
}
