import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { logError } from '../services/errors';
import type { JsonStorage } from '../services/storage/JsonStorage';
import { darkColors, lightColors, type Colors } from './tokens';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
type Appearance = z.infer<typeof appearanceSchema>;

interface Theme {
  colors: Colors;
  isDark: boolean;
  appearance: Appearance;
  changeAppearance: (appearance: Appearance) => Promise<void>;
}

const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}

export function ThemeProvider({
  storage,
  children,
}: {
  storage: JsonStorage;
  children: ReactNode;
}) {
  const systemScheme = useColorScheme();
  const [appearance, setAppearance] = useState<Appearance>('system');

  useEffect(() => {
    storage.read('appearance', appearanceSchema).then(
      storedAppearance => setAppearance(storedAppearance ?? 'system'),
      error => logError('Reading the appearance', error),
    );
  }, [storage]);

  const theme = useMemo<Theme>(() => {
    const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
    return {
      isDark,
      appearance,
      colors: isDark ? darkColors : lightColors,
      async changeAppearance(nextAppearance) {
        await storage.write({ appearance: nextAppearance });
        setAppearance(nextAppearance);
      },
    };
  }, [appearance, storage, systemScheme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
