import { createContext } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import type { ArticlePictures } from '../../runtime/reader/articlePictures';

/** What each block needs of the article that it is in. */
export interface Surroundings {
    isRightToLeft: boolean;
    pictures: ArticlePictures | null;
    openLink(url: string): void;
}

export const SurroundingsContext = createContext<Surroundings | null>(null);

const SERIF = Platform.select({ ios: 'Georgia', default: 'serif' });

/** The user's font, at a multiple of their size. Large text is set tighter. */
export function useReadingFont(scale: number = 1): TextStyle & { fontSize: number } {
    const [size] = useSetting('readerSize');
    const [face] = useSetting('readerFace');
    const fontSize = Math.round(size * scale);
    const lineHeight = Math.round(fontSize * (scale > 1 ? 1.25 : 1.55));
    return { fontSize, lineHeight, fontFamily: face === 'serif' ? SERIF : undefined };
}
