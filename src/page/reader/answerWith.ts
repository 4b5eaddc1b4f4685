import { openBridge } from '../bridge';

/** Answers the request that this script was run with. If `find` throws, the app gets null and need not wait. */
export function answerWith<Request>(find: (request: Request) => unknown): void {
    const { ticket, request } = INPUT as { ticket: string; request: Request };
    let answer: unknown;
    try {
        answer = find(request);
    } catch {
        answer = null;
    }
    void openBridge().call('reader.answer', { ticket, answer });
}
