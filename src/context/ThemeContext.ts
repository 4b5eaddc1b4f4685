import { createContext, useContext } from 'react';
import { createTheme, type Theme } from '../theme/palette';

export const ThemeContext = createContext(createTheme('dark', 'teal'));

export function useTheme(): Theme {
    return useContext(ThemeContext);
}
