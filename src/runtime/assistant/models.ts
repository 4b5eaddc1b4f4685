import uuid from 'react-native-uuid';
import type { AiModel, ModelForm } from '../../core/assistant/model';
import type { ChatFailure, Problem } from '../../core/assistant/problem';
import type { Secrets } from '../../services/secrets';
import type { ChatClient } from './chatClient';
import type { Records } from './records';

/** The user's models, and their keys. Each form given to it has passed `checkForm`. */
export class Models {
    constructor(
        readonly all: Records<AiModel>,
        private readonly secrets: Secrets,
        private readonly client: ChatClient,
    ) {}

    async hasKey({ keyRef }: AiModel): Promise<boolean> {
        return (await this.secrets.get(keyRef)) !== null;
    }

    /** A new key gets a new name, so that no failure half-way can leave it paired with the old address. */
    async save({ key, ...fields }: ModelForm, saved?: AiModel): Promise<AiModel> {
        if (saved && key === '') {
            await this.all.save({ ...saved, ...fields });
            return { ...saved, ...fields };
        }
        const model = { ...fields, id: saved?.id ?? uuid.v4(), keyRef: `assistant.${uuid.v4()}` };
        await this.secrets.set(model.keyRef, key);
        await this.all.save(model).catch(async error => {
            await this.secrets.remove(model.keyRef);
            throw error;
        });
        await (saved && this.secrets.remove(saved.keyRef));
        return model;
    }

    async remove({ id, keyRef }: AiModel): Promise<void> {
        await this.secrets.remove(keyRef);
        await this.all.remove(id);
    }

    /** Sends a short chat, since listing models works even without credit. Null means that it was answered. */
    test({ key, ...fields }: ModelForm, saved: AiModel | undefined, signal: AbortSignal): Promise<Problem | null> {
        const model = saved && key === '' ? { ...saved, ...fields } : { ...fields, key };
        return this.client.send(model, [{ role: 'user', text: 'Reply with OK.' }], { signal }).then(
            () => null,
            (failure: ChatFailure) => failure.problem,
        );
    }
}
