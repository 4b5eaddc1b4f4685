import type { Message, Turn } from '../../core/assistant/chat';
import type { AiModel } from '../../core/assistant/model';
import type { ChatFailure } from '../../core/assistant/problem';
import type { Unsubscribe } from '../../services/subscription';
import type { Scheduler } from '../../services/time';
import type { ChatClient } from './chatClient';

interface Request {
    model: AiModel;
    turns: Turn[];
    signal: AbortSignal;
    onText(text: string): unknown;
}

/** Each showing parses the whole reply again, so a longer one is shown less often, to leave the thread free. */
function pauseBeforeShowing(text: string): number {
    return 50 + text.length / 80;
}

/** Reports a reply's text as it grows, and gives how it ended. It never rejects. */
export async function receiveReply(
    client: ChatClient,
    scheduler: Scheduler,
    { model, turns, signal, onText }: Request,
): Promise<Partial<Message>> {
    let text = '';
    let cancelShowing: Unsubscribe | undefined;

    function grow(soFar: string): void {
        text = soFar;
        cancelShowing ??= scheduler.after(pauseBeforeShowing(text), () => {
            cancelShowing = undefined;
            onText(text);
        });
    }

    try {
        const { isCutShort, ...reply } = await client.send(model, turns, { signal, onText: grow });
        return { ...reply, status: 'done', problem: isCutShort ? { reason: 'cutShort' } : null };
    } catch (failure) {
        return signal.aborted
            ? { text, status: text.trim() ? 'done' : 'failed', problem: { reason: 'stopped' } }
            : { text, status: 'failed', problem: (failure as ChatFailure).problem };
    } finally {
        cancelShowing?.();
    }
}
