import type { AiModel } from '../../core/assistant/model';
import type { SystemPrompt } from '../../core/assistant/prompts';
import type { Database } from '../../services/storage';
import { ChatsRepository } from './chats';
import { modelsRepository, promptsRepository, type RecordsRepository } from './records';

export interface AssistantStorage {
    chats: ChatsRepository;
    models: RecordsRepository<AiModel>;
    prompts: RecordsRepository<SystemPrompt>;
}

export function createAssistantStorage(database: Database): AssistantStorage {
    return {
        chats: new ChatsRepository(database),
        models: modelsRepository(database),
        prompts: promptsRepository(database),
    };
}
