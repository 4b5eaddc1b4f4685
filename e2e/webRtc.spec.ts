/* eslint-disable no-bitwise -- STUN masks an address with its magic cookie. */
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { changeProtections, changeSite } from './support/privacy';
import { openInNewTab } from './support/tabs';
import { expect, serve, test } from './support/test';
import { WebPage } from './support/webPage';

const PUBLIC_ADDRESS = [203, 0, 113, 7];
const LOCAL_ADDRESSES = Object.values(networkInterfaces()).flatMap(all => all.map(({ address }) => address));

/** A STUN server on loopback, which tells every caller that it has the same made-up public address. */
async function startStun() {
    const socket = createSocket('udp4').on('message', (request, { port, address }) => {
        const masked = [0x13, 0x88].map((byte, i) => byte ^ request[4 + i]);
        const mapped = [0, 0x20, 0, 8, 0, 1, ...masked, ...PUBLIC_ADDRESS.map((byte, i) => byte ^ request[4 + i])];
        socket.send(Buffer.from([1, 1, 0, 12, ...request.subarray(4, 20), ...mapped]), port, address);
    });
    await once(socket.bind(0, '127.0.0.1').unref(), 'listening');
    return socket;
}

/** Runs in a page: gathers candidates, and gives all that each route then shows. */
async function gather({ server, where }) {
    const frame = Object.assign(document.createElement('iframe'), where === 'loading frame' && { src: '/next' });
    document.body.append(frame);
    const scope = { page: window, 'blank frame': window[window.length - 1] }[where] ?? frame.contentWindow;
    if (!scope.RTCPeerConnection && !scope.webkitRTCPeerConnection) {
        return null;
    }
    const peer = new scope.RTCPeerConnection({ iceServers: [{ urls: server }] });
    const { sender } = peer.addTransceiver('audio');
    const events = [];
    await new Promise(reflected => {
        peer.onicecandidate = ({ candidate }) => {
            events.push([candidate, candidate?.address, candidate?.relatedAddress]);
            return candidate?.type === 'srflx' && reflected(null);
        };
        peer.setLocalDescription();
    });
    const shown = {
        events,
        description: [peer.localDescription, RegExp.input],
        offer: await peer.createOffer(),
        statistics: [...(await peer.getStats()).values()],
        transport: sender.transport.iceTransport.getLocalCandidates(),
    };
    const texts = Object.entries(shown).map(([route, value]) => [route, JSON.stringify(value).replaceAll(server, '')]);
    peer.close();
    return texts;
}

test('a real peer connection shows no local address under public only, in any frame, and does under default', async ({
    phone,
    sites,
}) => {
    const stun = await startStun();
    const server = `stun:127.0.0.1:${stun.address().port}`;
    serve(sites, 'embed', { '/': '<p>Embed</p>' });
    const call = serve(sites, 'call', { '/': '<iframe src="http://embed.localhost/"></iframe>', '/next': '' });
    const places = () => [
        [phone.page, 'page'],
        [phone.page, 'blank frame'],
        [phone.page, 'loading frame'],
        [phone.page.frame('http://embed.localhost'), 'page'],
    ];
    const routesShowing = async (addresses, page = phone.page, where = 'page') =>
        (await page.evaluate(gather, { server, where }))
            .filter(([, text]) =>
                addresses.some(
                    address =>
                        text.includes(` ${address} `) ||
                        text.includes(`"${address}"`) ||
                        text.includes(`c=IN IP4 ${address}`),
                ),
            )
            .map(([route]) => route);
    const usualRoutes = expect.arrayContaining(['events', 'description', 'offer', 'statistics']);

    await phone.visit(call);
    for (const [page, where] of places()) {
        expect(await routesShowing(LOCAL_ADDRESSES, page, where), where).toEqual([]);
    }
    expect(await routesShowing([PUBLIC_ADDRESS.join('.')])).toEqual(usualRoutes);

    await changeProtections(phone, 'Default');
    await phone.reload();
    expect(await routesShowing(LOCAL_ADDRESSES)).toEqual(usualRoutes);

    await changeProtections(phone, 'Disabled');
    await phone.reload();
    for (const [page, where] of places()) {
        expect(await page.evaluate(gather, { server, where }), where).toBeNull();
    }

    await changeSite(phone, 'Limit WebRTC');
    expect(await routesShowing(LOCAL_ADDRESSES, phone.page.frame('http://embed.localhost'))).toEqual(usualRoutes);
    await phone.visit('embed.localhost');
    expect(await phone.page.evaluate(gather, { server, where: 'page' })).toBeNull();
    stun.close();
});

test('a call connects under public only, and its statistics then show no address of this phone', async ({
    phone,
    sites,
}) => {
    const tabOn = async name => {
        await openInNewTab(phone, serve(sites, name, { '/': `<title>${name}</title>` }));
        const tabId = await phone.page.glass.getAttribute('data-tab');
        return new WebPage(phone.screen.locator(`[data-tab="${tabId}"]`), phone.device);
    };
    const server = await tabOn('server');
    await changeSite(phone, 'Limit WebRTC');
    const offer = await server.evaluate(`new Promise(done => {
        peer = new RTCPeerConnection();
        peer.createDataChannel('').onopen = ({ target }) => target.send('Hello');
        peer.onicecandidate = ({ candidate }) => candidate?.address === '127.0.0.1' && done(peer.localDescription.sdp);
        peer.setLocalDescription();
    })`);
    const onLoopback = offer.replace(/^a=candidate:(?!.* 127\.0\.0\.1 ).*\r\n/gm, '');

    const caller = await tabOn('caller');
    const answer = await caller.evaluate(`
        peer = new RTCPeerConnection();
        peer.ondatachannel = ({ channel }) => (channel.onmessage = ({ data }) => (window.heard = data));
        peer.setRemoteDescription({ type: 'offer', sdp: ${JSON.stringify(onLoopback)} });
        peer.createAnswer().then(made => peer.setLocalDescription(made)).then(() => peer.localDescription.toJSON())`);
    await server.evaluate(`peer.setRemoteDescription(${JSON.stringify(answer)})`);
    await caller.expect('window.heard').toBe('Hello');
    const own = await caller.evaluate(
        `peer.getStats().then(all => [...all.values()].filter(each => each.type === 'local-candidate'))`,
    );
    expect(own).not.toEqual([]);
    expect(own.flatMap(Object.values).filter(value => LOCAL_ADDRESSES.includes(value))).toEqual([]);
    await caller.expect('peer.sctp.transport.iceTransport.getSelectedCandidatePair().local.address').toBeNull();
});
