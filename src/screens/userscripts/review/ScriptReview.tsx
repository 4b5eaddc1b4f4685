import type { ReactElement } from 'react';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector } from '../../../hooks/useStore';
import { ReviewSheet } from './ReviewSheet';

/** The review that is open, over whichever screen led to it. */
export function ScriptReview(): ReactElement | null {
    const { review } = useEnvironment().runtime.userscripts;
    const draft = useAppSelector(state => state.userscripts.review);
    return draft && <ReviewSheet draft={draft} onClose={() => review.set(null)} />;
}
