import fc from 'fast-check';
import { NodeHttp } from '../../dev/host/http';
import { startSites } from '../../dev/sites/startSites';
import { ReplyStream } from '../../src/core/assistant/replyStream';
import { ChatClient } from '../../src/runtime/assistant/chatClient';
import { delta, sse } from './support';

const typed = (type, message = 'No.', code = null) => ({ error: { type, message, code } });
const google = (code, status, message, reason) => ({ error: { code, status, message, details: [{ reason }] } });
const flat = error => ({ code: 'Client specified an invalid argument', error });
const coded = code => ({ error: { code: String(code), message: '请求失败' } });
const candidate = (text, finishReason) => ({ candidates: [{ content: { parts: [{ text }] }, finishReason }] });
const claude = text => ({ type: 'content_block_delta', delta: { type: 'text_delta', text } });
const claudeStops = stop_reason => ({ type: 'message_delta', delta: { stop_reason } });
const QUOTA = 'You exceeded your current quota, please check your plan and billing details.';

const ERRORS = [
    ['openai', 401, 'keyRejected', typed('invalid_request_error', 'Incorrect API key provided: sk-ab**yz')],
    ['openai', 429, 'noCredit', typed('insufficient_quota', QUOTA)],
    ['openai', 429, 'rateLimited', typed('tokens', 'Token limit per minute reached', 'rate_limit_exceeded')],
    ['openai', 503, 'overloaded', typed('server_error', 'Later.', 'server_is_overloaded')],
    ['openai', 404, 'unknownModel', typed('invalid_request_error', 'No.', 'model_not_found')],
    ['openai', 400, 'tooLong', typed('invalid_request_error', 'Your input exceeds the context window')],
    ['openai', 400, 'tooLong', typed('invalid_request_error', 'No.', 'context_length_exceeded')],
    ['openai', 403, 'refused', typed('request_forbidden', 'Country, region, or territory not supported')],
    ['anthropic', 401, 'keyRejected', typed('authentication_error')],
    ['anthropic', 400, 'noCredit', typed('invalid_request_error', 'Your credit balance is too low')],
    ['anthropic', 402, 'noCredit', typed('billing_error')],
    ['anthropic', 429, 'rateLimited', typed('rate_limit_error')],
    ['anthropic', 529, 'overloaded', typed('overloaded_error')],
    ['anthropic', 404, 'unknownModel', typed('not_found_error', 'model: claude-0')],
    ['anthropic', 400, 'tooLong', typed('invalid_request_error', 'prompt is too long: 300000 tokens')],
    ['gemini', 400, 'keyRejected', google(400, 'INVALID_ARGUMENT', 'Not valid.', 'API_KEY_INVALID')],
    ['gemini', 401, 'keyRejected', google(401, 'UNAUTHENTICATED', 'Invalid credentials.')],
    ['gemini', 403, 'keyRejected', [google(403, 'PERMISSION_DENIED', 'Reported as leaked.')]],
    ['gemini', 402, 'noCredit', google(402, 'RESOURCE_EXHAUSTED', 'No.')],
    ['gemini', 429, 'noCredit', google(429, 'RESOURCE_EXHAUSTED', 'Your prepayment is depleted.')],
    ['gemini', 429, 'rateLimited', google(429, 'RESOURCE_EXHAUSTED', QUOTA)],
    ['gemini', 503, 'overloaded', google(503, 'UNAVAILABLE', 'High demand.')],
    ['gemini', 404, 'unknownModel', google(404, 'NOT_FOUND', 'models/x is not found')],
    ['gemini', 400, 'tooLong', google(400, 'INVALID_ARGUMENT', 'The input token count exceeds the maximum')],
    ['deepseek', 401, 'keyRejected', 'Authentication Fails'],
    ['deepseek', 402, 'noCredit', typed('unknown_error', 'Insufficient Balance')],
    ['deepseek', 429, 'rateLimited', typed('unknown_error')],
    ['deepseek', 503, 'overloaded', typed('unknown_error')],
    ['deepseek', 400, 'unknownModel', typed('invalid_request_error', 'Model Not Exist')],
    ['deepseek', 400, 'tooLong', typed('invalid_request_error', 'The maximum context length is 131072')],
    ['grok', 400, 'keyRejected', flat('Incorrect API key provided: xa***yz.')],
    ['grok', 200, 'keyRejected', flat('Incorrect API key provided: xa***yz.')],
    ['grok', 403, 'noCredit', flat('Your team has no credits yet.')],
    ['grok', 429, 'noCredit', flat('Your team has used all available credits.')],
    ['grok', 429, 'rateLimited', flat('Too many requests.')],
    ['grok', 503, 'overloaded', flat('Unavailable.')],
    ['grok', 400, 'unknownModel', flat('Model not found: grok-0')],
    ['grok', 400, 'tooLong', flat('The maximum prompt length is 131072')],
    ['kimi', 401, 'keyRejected', typed('invalid_authentication_error')],
    ['kimi', 429, 'noCredit', typed('exceeded_current_quota_error')],
    ['kimi', 403, 'noCredit', typed('exceeded_current_quota_error')],
    ['kimi', 429, 'rateLimited', typed('rate_limit_reached_error')],
    ['kimi', 429, 'overloaded', typed('engine_overloaded_error')],
    ['kimi', 404, 'unknownModel', typed('resource_not_found_error')],
    ['kimi', 400, 'tooLong', typed('invalid_request_error', 'Your request exceeded model token limit')],
    ['kimi', 400, 'tooLong', typed('invalid_request_error', 'Input token length too long')],
    ['kimi', 400, 'blocked', typed('content_filter')],
    ...[1000, 1001, 1002, 1003, 1004].map(code => ['zhipu', 401, 'keyRejected', coded(code)]),
    ['zhipu', 429, 'noCredit', coded(1113)],
    ...[1302, 1303].map(code => ['zhipu', 429, 'rateLimited', coded(code)]),
    ...[1305, 1312].map(code => ['zhipu', 429, 'overloaded', coded(code)]),
    ['zhipu', 400, 'unknownModel', coded(1211)],
    ['zhipu', 400, 'tooLong', coded(1261)],
    ['zhipu', 400, 'blocked', coded(1301)],
    ['openai', 200, 'notAnApi', '<!doctype html><title>Sign in to the Wi-Fi</title>'],
    ['openai', 404, 'notAnApi', 'Not found'],
    ['openai', 502, 'refused', '<h1>Bad gateway</h1>'],
];

const BAD_ENDINGS = [
    ['openai', 'overloaded', sse(delta('So'), typed('server_error', 'No.', 'server_is_overloaded'))],
    ['openai', 'blocked', sse(delta('So', 'content_filter'))],
    ['openai', 'blocked', sse({ choices: [{ delta: { refusal: 'I cannot.' } }] })],
    ['openai', 'empty', sse(delta('', 'length'))],
    ['openai', 'interrupted', `${sse(delta('So'))}data: {"choi`],
    ['anthropic', 'overloaded', `${sse(claude('So'))}event: error\n${sse(typed('overloaded_error'))}`],
    ['anthropic', 'blocked', sse(claude('So'), claudeStops('refusal'), { type: 'message_stop' })],
    ['anthropic', 'interrupted', sse(claude('So'))],
    ['gemini', 'overloaded', sse(candidate('So')) + JSON.stringify(google(503, 'UNAVAILABLE', 'Later.'), null, 2)],
    ['gemini', 'blocked', sse({ promptFeedback: { blockReason: 'OTHER' } })],
    ...['SAFETY', 'RECITATION'].map(word => ['gemini', 'blocked', sse(candidate('So', word))]),
    ['deepseek', 'overloaded', sse(delta('So', 'insufficient_system_resource'))],
    ['deepseek', 'interrupted', ': keep-alive\n\n'],
    ['zhipu', 'blocked', sse(delta('So', 'sensitive'))],
    ['zhipu', 'interrupted', sse(delta('So', 'network_error'))],
];

let sites;
beforeAll(async () => (sites = await startSites()));
afterAll(() => sites.close());

function answered(provider, status, body, headers = {}) {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    sites.add('provider', site => site.post('*', c => c.body(text, status, headers)));
    const client = new ChatClient({ http: new NodeHttp({ sitesPort: sites.port, loopbackOnly: true }) });
    const model = { provider, baseUrl: 'http://provider.localhost/v1', modelName: 'any', key: 'sk-secret' };
    return client.send(model, [{ role: 'user', text: 'Hello' }]).catch(failure => failure.problem.reason);
}

test.each(ERRORS)('%s answering %d is %s (case %#)', async (provider, status, reason, body) => {
    expect(await answered(provider, status, body)).toBe(reason);
});

test.each(BAD_ENDINGS)('a stream of %s ends as %s (case %#)', async (provider, reason, body) => {
    expect(await answered(provider, 200, body)).toBe(reason);
});

test.each([
    ['deepseek', `\n\n: keep-alive\n\n${sse(delta('So', 'length'))}`],
    ['anthropic', sse(claude('So'), claudeStops('max_tokens'), { type: 'message_stop' })],
    ['gemini', sse(candidate('So', 'MAX_TOKENS'))],
    ['gemini', sse(candidate('So', 'CONTINUATION'))],
])('a reply that %s cut short is kept, and marked (case %#)', async (provider, body) => {
    expect(await answered(provider, 200, body)).toMatchObject({ text: 'So', isCutShort: true });
});

test.each([301, 302, 303, 307, 308])('a key follows no %d redirect, even within its own site', async status => {
    for (const location of ['http://news.localhost/', '/elsewhere']) {
        sites.log.length = 0;
        expect(await answered('openai', status, '', { location })).toBe('redirected');
        expect(sites.log.map(({ url }) => url)).toEqual(['http://provider.localhost/v1/chat/completions']);
    }
});

test('a reply is the same wherever its stream is split', () => {
    const words = fc.array(fc.string({ unit: 'grapheme' }));
    const isWhole = (parts, size) => {
        const body = `${sse(delta('So'), ...parts.map(part => delta(part)))}data: [DONE]`.replaceAll('\n', '\r\n');
        const stream = new ReplyStream('openai', 200);
        for (let at = 0; at < body.length; at += size) {
            stream.feed(body.slice(at, at + size));
        }
        expect(stream.finish().text).toBe(`So${parts.join('')}`);
    };
    fc.assert(fc.property(words, fc.integer({ min: 1, max: 90 }), isWhole), { seed: 1 });
});

test('an endless reply is cut short, and an endless line is given up on', async () => {
    expect(await answered('openai', 200, sse(delta('x'.repeat(1000))).repeat(300))).toMatchObject({ isCutShort: true });
    expect(await answered('openai', 200, `data: ${'x'.repeat(3_000_000)}`)).toBe('interrupted');
});
