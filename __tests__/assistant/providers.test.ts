import { LLMock } from '@copilotkit/aimock';
import { NodeHttp } from '../../dev/host/http';
import { PROVIDER_IDS, PROVIDERS } from '../../src/core/assistant/providers';
import { ChatClient } from '../../src/runtime/assistant/chatClient';

const KEY = 'sk-right-key';
const ANSWER = 'The ferry leaves at midnight. 渡轮午夜出发。';
const TURNS = [
    { role: 'system', text: 'Be brief.' },
    { role: 'user', text: 'Is there a ferry?' },
    { role: 'assistant', text: 'Yes.', reasoning: 'The timetable lists one.' },
    { role: 'user', text: 'When?' },
];

const mock = new LLMock({ port: 0, chunkSize: 5, auth: { apiKeys: [KEY] }, policy: { authErrors: 'native' } });
const client = new ChatClient({ http: new NodeHttp({ sitesPort: 0, loopbackOnly: true }) });

beforeAll(async () => {
    mock.onMessage('When?', { content: ANSWER, reasoning: 'Look at the last row.' });
    mock.onMessage('Break off', { content: ANSWER }, { truncateAfterChunks: 5, latency: 20 });
    await mock.start();
});
beforeEach(() => mock.clearRequests());
afterAll(() => mock.stop());

describe.each(PROVIDER_IDS)('%s, against aimock', provider => {
    const { baseUrls, modelNames } = PROVIDERS[provider];
    const modelWith = key => ({
        provider,
        key,
        modelName: modelNames[0],
        baseUrl: baseUrls[0].replace(/^https:\/\/[^/]+/, mock.url),
    });
    const reasonOf = sending => sending.catch(failure => failure.problem.reason);

    test('one POST carries the chat, and the reply streams in without its thinking', async () => {
        const seen = new Set();
        const reply = await client.send(modelWith(KEY), TURNS, { onText: text => seen.add(text) });
        expect(reply).toMatchObject({ text: ANSWER, isCutShort: false });
        expect([...seen].filter(text => !ANSWER.startsWith(text))).toEqual([]);

        const [request, ...others] = mock.getRequests();
        expect(others).toEqual([]);
        expect(request.body).toMatchObject({ model: modelNames[0], stream: true });
        expect(request.body.temperature).toBeUndefined();
        expect(request.body.messages).toMatchObject(TURNS.map(({ role, text }) => ({ role, content: text })));
        expect(JSON.stringify(request.body).includes('timetable lists')).toBe(provider === 'kimi');
    });

    test('a wrong key, a rate limit and a cut stream each fail as what they are', async () => {
        expect(await reasonOf(client.send(modelWith('sk-wrong'), TURNS))).toBe('keyRejected');
        mock.nextRequestError(429, { message: 'Slow down' });
        expect(await reasonOf(client.send(modelWith(KEY), TURNS))).toBe('rateLimited');
        expect(await reasonOf(client.send(modelWith(KEY), [{ role: 'user', text: 'Break off' }]))).toBe('interrupted');
    });
});
