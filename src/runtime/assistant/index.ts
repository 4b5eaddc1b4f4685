import type { SystemPrompt } from '../../core/assistant/prompts';
import type { Services } from '../../services';
import type { AssistantStorage } from '../../storage/assistant';
import type { LivePages } from '../pages/livePages';
import { ChatClient } from './chatClient';
import { Chats } from './chats';
import { Models } from './models';
import { Records } from './records';

export interface Assistant {
    load(): Promise<unknown>;
    chats: Chats;
    models: Models;
    /** The user's own. */
    prompts: Records<SystemPrompt>;
}

export function createAssistant(
    services: Pick<Services, 'clock' | 'http' | 'scheduler' | 'secrets'>,
    storage: AssistantStorage,
    pages: Pick<LivePages, 'events'>,
): Assistant {
    const client = new ChatClient(services);
    const chats = new Chats(storage.chats, client, services);
    const models = new Models(new Records(storage.models), services.secrets, client);
    const prompts = new Records(storage.prompts);
    pages.events.on('incognitoEnded', () => chats.endIncognito());
    return { load: () => Promise.all([models.all.load(), prompts.load()]), chats, models, prompts };
}
