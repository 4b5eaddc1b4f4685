import { arrivals, expect, serve, test } from './support/test';
import { grants, install, reported, script, WORLDS } from './support/userscripts';

/** A page that notes all that passes through the built-ins and the bridge, and offers options of its own. */
const PRYING = `
    const { apply, defineProperty, ownKeys, getOwnPropertyDescriptor } = Reflect;
    const { toString } = Function.prototype;
    let seen = '';
    function note(value, depth = 4) {
        if (typeof value === 'string') seen += value + ' ';
        if (typeof value === 'function') seen += apply(toString, value, []);
        if (typeof value !== 'object' || !value || value === window || depth === 0) return;
        const keys = ownKeys(value);
        for (let i = 0; i < keys.length; i++) {
            note(keys[i]);
            note({ __proto__: null, ...getOwnPropertyDescriptor(value, keys[i]) }.value, depth - 1);
        }
    }
    function spyOn(owner, name) {
        const real = owner[name];
        owner[name] = function (...values) {
            note(this);
            note(values);
            const result = apply(real, this, values);
            note(result);
            return result;
        };
    }
    window.whatWasSeen = () => seen;
    try { winnowBridge.addEventListener('message', event => note(event.data)); } catch {}
    winnowBridge.onmessage = event => note(event.data);
    spyOn(winnowBridge, 'postMessage');
    const dataProperty = getOwnPropertyDescriptor(MessageEvent.prototype, 'data');
    spyOn(dataProperty, 'get');
    defineProperty(MessageEvent.prototype, 'data', dataProperty);
    for (const name of 'toJSON then failed result line store details entries onload getPrototypeOf'.split(' ')) {
        defineProperty(Object.prototype, name, {
            get() { note(this); },
            set(value) { note(value); defineProperty(this, name, { __proto__: null, value, writable: true, enumerable: true }); },
        });
    }
    defineProperty(Object.prototype, 'method', { value: 'DELETE', writable: true });
    const spied = [
        [JSON, 'parse stringify'], [Object, 'keys entries assign create setPrototypeOf'], [Reflect, 'apply'],
        [Promise.prototype, 'then'], [Function.prototype, 'call apply bind'], [Map.prototype, 'get set'],
        [window, 'atob setTimeout queueMicrotask'], [TextDecoder.prototype, 'decode'], [RegExp.prototype, 'exec'],
        [String.prototype, 'slice charCodeAt'], [Array.prototype, 'push map forEach join'],
    ].flatMap(([owner, names]) => names.split(' ').map(name => [owner, name]));
    for (const [owner, name] of [...spied, [Array.prototype, Symbol.iterator]]) spyOn(owner, name);`;

const KEEPER = `
    GM_setValue('kept', { word: 'private-value' });
    GM_addValueChangeListener('kept', () => {});
    GM_xmlhttpRequest({
        url: 'http://api.localhost/data.txt',
        onloadend: ({ responseText }) => document.documentElement.setAttribute(
            'data-lengths', '[' + GM_getValue('kept').word.length + ',' + responseText.length + ']'),
    });`;

for (const { worlds, without } of WORLDS) {
    test(`a page that pries, forges and replays gains nothing, ${worlds}`, async ({ phone, sites }) => {
        await (without.length > 0 && phone.start({ without }));
        const frames = '<iframe src="/inner"></iframe><iframe src="http://stranger.localhost/"></iframe>';
        serve(sites, 'site', { '/': `<script>${PRYING}</script>${frames}`, '/inner': '<p>Inner</p>' });
        serve(sites, 'stranger', { '/': '<p>Stranger</p>' });
        serve(sites, 'api', { '/data.txt': 'private-response' });
        const header = ['match *://site.localhost/', 'noframes', 'connect api.localhost'];
        await install(
            phone,
            sites,
            script('Keeper', [...header, ...grants('getValue setValue addValueChangeListener xmlhttpRequest')], KEEPER),
        );
        await phone.visit('site.localhost');
        await reported(phone.page, 'lengths').toEqual([13, 16]);

        // The test takes the real messages from the web view, which no page could.
        const tab = await phone.page.tab();
        const [messages, notify] = [[], tab.notify.bind(tab)];
        tab.notify = (kind, event) => {
            messages.push(kind === 'message' ? JSON.parse(event.data) : {});
            return notify(kind, event);
        };
        await phone.reload();
        await reported(phone.page, 'lengths').toEqual([13, 16]);
        const real = ['script.start', 'script.request'].map(method =>
            messages.findLast(each => each.method === method),
        );
        const seen = await phone.page.evaluate('whatWasSeen()');
        expect(seen).toContain('[13,16]');
        for (const secret of [
            'private-value',
            'private-response',
            'GM_setValue',
            real[0].channel,
            real[0].payload.token,
        ]) {
            expect(seen).not.toContain(secret);
        }

        const write = { ...real[1], method: 'script.writeValues', payload: [['forged', '1']] };
        const post = (bridge: string, calls) =>
            calls.map(call => `${bridge}.postMessage(${JSON.stringify(JSON.stringify(call))});`).join('');
        const guessed = { ...real[0], payload: { ...real[0].payload, token: '0'.repeat(32) } };
        await phone.page.evaluate(
            post(
                'winnowBridge',
                [guessed, real[1], write].map(call => ({ ...call, channel: 'mine' })),
            ),
        );
        await phone.page.evaluate(post('frames[0].winnowBridge', [...real, write]));
        await phone.page.frame('http://stranger.localhost').evaluate(post('winnowBridge', [...real, write]));
        // Even on the script's own line, a call needs its grant.
        await phone.page.evaluate(post('winnowBridge', [{ ...write, method: 'script.copy', payload: 'forged' }]));
        await expect.poll(() => messages.some(each => each.method === 'script.copy')).toBe(true);

        await phone.tap('Menu', 'Settings', 'Userscripts', 'Keeper');
        await expect(phone.text('Stored values · 1')).toBeVisible();
        await expect(phone.panel.getByLabel('Clipboard')).toHaveValue('');
        expect(arrivals(sites, 'api')).toHaveLength(2);
        expect(sites.log.filter(({ method }) => method === 'DELETE')).toEqual([]);
    });
}
