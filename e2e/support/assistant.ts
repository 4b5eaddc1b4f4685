import { TEST_LOGINS } from '../../dev/sites/directory';
import type { Phone } from './phone';
import { expect } from './test';

export const DEMO = TEST_LOGINS['Assistant, as OpenAI'];

export async function fillModel(phone: Phone, changes = {}) {
    const { key, modelName, baseUrl } = { ...DEMO, ...changes };
    await phone.fill('API key', key);
    await phone.fill('Model name', modelName);
    await phone.fill('Base URL', baseUrl);
}

export async function addModels(phone: Phone, ...models: object[]) {
    await phone.tap('Menu', 'Settings', 'Models');
    for (const model of models) {
        await phone.tap('Add model');
        await fillModel(phone, model);
        await phone.tap('Save');
        await expect(phone.control('Save')).toHaveCount(0);
    }
    await phone.photograph('assistant-models');
    await phone.tap('Back', 'Back');
}

export const expectReplies = (phone: Phone, count: number) => expect(phone.control('Copy reply')).toHaveCount(count);
