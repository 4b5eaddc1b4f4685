import { notice } from '../notice/slice';
import type { Wiring } from '../types';
import { narration } from './slice';

export function wireReader({ runtime: { narrator }, dispatch, t }: Wiring): void {
    narration.follow(narrator, dispatch);
    narrator.failures.on('failed', failure => dispatch(notice.actions.shown({ text: t(`reader.speech.${failure}`) })));
}
