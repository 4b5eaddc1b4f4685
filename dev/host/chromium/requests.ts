import { setTimeout as delay } from 'node:timers/promises';
import type { Protocol } from 'devtools-protocol';
import type { RequestAnswer } from '../../../src/services/webViewClient';
import type { AppFunctions } from '../../protocol';
import type { Session } from './cdp';
import type { Engine } from './engine';

const REQUEST_WAIT_MS = 5000;
const EMPTY_PAGE: RequestAnswer = { action: 'respond', mimeType: 'text/html', base64: '', headers: {} };
/** Chromium adds these after the point at which Android offers a request. */
const UNSEEN_ON_ANDROID = /^(cookie|sec-fetch-.*)$/;

function visibleHeaders(headers: Protocol.Network.Headers): Record<string, string> {
    const lowered = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
    return Object.fromEntries(lowered.filter(([name]) => !UNSEEN_ON_ANDROID.test(name)));
}

/** Puts requests to the app as Android does: with no type and no frame, and never a redirect hop. */
export async function interceptRequests(browser: Session, engine: Engine, app: AppFunctions): Promise<void> {
    async function decide(paused: Protocol.Fetch.RequestPausedEvent): Promise<RequestAnswer | 'stay'> {
        const { request, frameId, resourceType, redirectedRequestId } = paused;
        const { tab, profile } = await engine.ownerOf(frameId);
        const isMainFrame = resourceType === 'Document' && frameId === tab?.targetId;
        const isRedirect = redirectedRequestId !== undefined;
        const { method } = request;
        const url = request.url + (request.urlFragment ?? '');
        if (resourceType === 'Document' && !tab) {
            return 'stay';
        }
        if (tab?.loads.isRestoring) {
            return EMPTY_PAGE;
        }
        if (isMainFrame && !(await tab.loads.mayNavigate(url, method, isRedirect))) {
            return 'stay';
        }
        if (resourceType === 'Document' && profile === null) {
            engine.origins.add(url);
        }
        if (isRedirect || (!isMainFrame && tab?.filtering === false)) {
            return { action: 'allow' };
        }
        const tabId = tab?.tabId ?? null;
        const hasGesture = tab?.screen.hasGesture ?? false;
        const answer = await Promise.race([
            app.ask('request', {
                tabId,
                profile,
                url,
                method,
                isMainFrame,
                hasGesture,
                headers: visibleHeaders(request.headers),
            }),
            delay(REQUEST_WAIT_MS, null, { ref: false }),
        ]);
        if (isMainFrame) {
            return answer?.action === 'block' ? 'stay' : (answer ?? { action: 'allow' });
        }
        if (!answer) {
            app.notify('requestTimedOut', { tabId });
        }
        return answer ?? { action: 'block' };
    }

    browser.on('Fetch.requestPaused', async paused => {
        const { requestId } = paused;
        const answer = await decide(paused);
        if (answer === 'stay') {
            await browser.offer('Fetch.fulfillRequest', { requestId, responseCode: 204 });
        } else if (answer.action === 'respond') {
            const headers = Object.entries({ ...answer.headers, 'Content-Type': answer.mimeType });
            const responseHeaders = headers.map(([name, value]) => ({ name, value }));
            await browser.offer('Fetch.fulfillRequest', {
                requestId,
                responseCode: 200,
                responseHeaders,
                body: answer.base64,
            });
        } else if (answer.action === 'allow' && engine.isOnline) {
            await browser.offer('Fetch.continueRequest', { requestId });
        } else {
            const errorReason = answer.action === 'block' ? 'Failed' : 'InternetDisconnected';
            await browser.offer('Fetch.failRequest', { requestId, errorReason });
        }
    });

    browser.on('Fetch.authRequired', async ({ requestId, frameId, authChallenge: { origin, realm } }) => {
        const { tab } = await engine.ownerOf(frameId);
        const answer = await tab?.ask('signIn', { host: new URL(origin).hostname, realm });
        await browser.offer('Fetch.continueWithAuth', {
            requestId,
            authChallengeResponse: answer?.allow
                ? { response: 'ProvideCredentials', username: answer.user, password: answer.password }
                : { response: 'CancelAuth' },
        });
    });

    await browser.send('Fetch.enable', { handleAuthRequests: true, patterns: [{ urlPattern: 'http*' }] });
}
