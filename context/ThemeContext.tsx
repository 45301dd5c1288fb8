import { StatusBar } from 'expo-status-bar';
import { createContext, type PropsWithChildren, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Ionicons from '@expo/vector-icons/Ionicons';
import { THEMES } from '@/constants/themes';
import { useSettingsStore } from '@/store/settings';

const ThemeContext = createContext(THEMES.light);

const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }) => (
    <Ionicons name={name as keyof typeof Ionicons.glyphMap} color={color} size={size} aria-hidden />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useSettingsStore((state) => state.appearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemMode : appearance];
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={theme.paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
