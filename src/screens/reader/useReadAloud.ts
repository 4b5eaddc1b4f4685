import { useCallback, useEffect, useMemo } from 'react';
import { type Article, textOf } from '../../core/reader/article';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import type { Narration } from '../../runtime/reader/narrator';

interface ReadAloud {
    narration: Narration | null;
    /** The index of the block that is being read, or `TITLE`. */
    current: number | null;
    startAt(block: number): void;
}

export const TITLE = -1;
const ID = 'reader';

/** Reads an article aloud for as long as it is shown. Code and captions are passed over. */
export function useReadAloud({ title, language, blocks }: Article, incognito: boolean): ReadAloud {
    const { narrator } = useEnvironment().runtime;
    const narration = useAppSelector(state => (state.narration?.id === ID ? state.narration : null));
    const spoken = useMemo(() => {
        const all = blocks.map((block, index) => ({ index, text: block.kind === 'code' ? '' : textOf(block) }));
        return [{ index: TITLE, text: title }, ...all].filter(({ text }) => text !== '');
    }, [title, blocks]);

    const startAt = useCallback(
        (block: number) => {
            const paragraphs = spoken.map(({ text }) => text);
            const first = spoken.findIndex(({ index }) => index >= block);
            narrator.start({ id: ID, paragraphs, language, incognito }, Math.max(0, first));
        },
        [narrator, spoken, language, incognito],
    );
    useEffect(() => () => narrator.stop(ID), [narrator]);

    return { narration, current: narration && spoken[narration.paragraph].index, startAt };
}
