import { reportFailure } from '../notice/thunks';
import type { Wiring } from '../types';
import { models, sheets, systemPrompts, threads } from './slice';

export function wireAssistant({ runtime: { assistant, web }, dispatch }: Wiring): void {
    models.follow(assistant.models.all, dispatch);
    systemPrompts.follow(assistant.prompts, dispatch);
    threads.follow(assistant.chats.opened, dispatch);
    assistant.chats.events.on('unsaved', error => dispatch(reportFailure(error)));
    web.pages.events.on('incognitoEnded', () => dispatch(sheets.actions.incognitoEnded()));
}
