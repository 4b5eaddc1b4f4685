import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { Protocol } from 'devtools-protocol';
import { buildSync } from 'esbuild';
import { guardedByOrigin, isOriginRule } from '../../../src/core/originGuard';
import type { PageScript, World } from '../../../src/services/webView';
import { BINDING, RECEIVER, type ShimMessage } from './shims/line';
import { textZoomScript } from './shims/textZoom';
import type { Tab } from './tab';

const ISOLATED_WORLD = 'winnow';
/** Chromium holds a registration back while a document is on its way, so like Android's it can come late. */
const REGISTRATION_WAIT_MS = 30;
/** As on the phones, in characters that one origin has sent and had no reply to. */
const BACKLOG_LIMIT = 32_000_000;
const LEAST_WEIGHT = 8000;

const [PAGE_SHIM, ISOLATED_SHIM] = ['pageWorld.ts', 'isolatedWorld.ts'].map(name => {
    const entryPoints = [join(__dirname, 'shims', name)];
    return buildSync({ entryPoints, bundle: true, minify: true, write: false }).outputFiles[0].text;
});

/** A tab's document-start scripts, and the messages between its frames and the app. */
export class Scripts {
    private readonly registered = new Map<string, Promise<{ identifier: string } | null>>();
    private readonly contexts = new Map<number, Protocol.Runtime.ExecutionContextDescription>();
    private readonly unanswered = new Map<string, { contextId: string; origin: string; weight: number }>();
    private readonly backlogs = new Map<string, number>();
    private lastMessage = 0;
    private textZoom = 100;

    constructor(private readonly tab: Tab) {
        const { session } = tab;
        // A phone has none of the empty documents through which a history is restored, so their scripts go unheard.
        session.on(
            'Runtime.executionContextCreated',
            ({ context }) => tab.loads.isRestoring || this.contexts.set(context.id, context),
        );
        session.on('Runtime.executionContextDestroyed', ({ executionContextId }) =>
            this.contexts.delete(executionContextId),
        );
        session.on('Runtime.executionContextsCleared', () => this.contexts.clear());
        session.on('Runtime.bindingCalled', ({ executionContextId, payload }) => {
            const context = this.contexts.get(executionContextId);
            // A page can call the binding with anything.
            return context && this.receive(context, payload).catch(() => null);
        });
        void session.offer('Runtime.addBinding', { name: BINDING });
        void this.register(PAGE_SHIM, 'page');
        void this.register(ISOLATED_SHIM, 'isolated');
    }

    async change(add: PageScript[], removeIds: string[]): Promise<void> {
        const removed = removeIds.map(id => this.registered.get(id));
        removeIds.forEach(id => this.registered.delete(id));
        const adding = add.map(({ id, source, origins, world }) => {
            if (!origins.every(isOriginRule)) {
                throw new Error(`Android would refuse the origin rules of ${id}`);
            }
            const registration = this.register(guardedByOrigin(source, origins), world);
            this.registered.set(id, registration);
            return registration;
        });
        const removing = removed.map(async registration => {
            const known = await registration;
            return known && this.tab.session.offer('Page.removeScriptToEvaluateOnNewDocument', known);
        });
        await Promise.race([Promise.all([...adding, ...removing]), delay(REGISTRATION_WAIT_MS)]);
    }

    /** The newest of these scripts runs last, and so decides. */
    zoomText(percent: number): void {
        if (percent !== this.textZoom) {
            this.textZoom = percent;
            const script = { source: textZoomScript(percent), worldName: ISOLATED_WORLD, runImmediately: true };
            void this.tab.session.offer('Page.addScriptToEvaluateOnNewDocument', script);
        }
    }

    async reply(messageId: string, data: string): Promise<void> {
        const message = this.unanswered.get(messageId);
        if (message) {
            this.unanswered.delete(messageId);
            this.addToBacklog(message.origin, -message.weight);
            await this.deliver(message.contextId, { kind: 'bridge', data });
        }
    }

    /** The page's own world in the newest frame of an origin. */
    contextOf(origin: string): string | undefined {
        return [...this.contexts.values()].findLast(context => context.origin === origin && !context.name)?.uniqueId;
    }

    /** False if there is no room. */
    private addToBacklog(origin: string, weight: number): boolean {
        const backlog = (this.backlogs.get(origin) ?? 0) + weight;
        if (backlog <= BACKLOG_LIMIT) {
            this.backlogs.set(origin, backlog);
        }
        return backlog <= BACKLOG_LIMIT;
    }

    private register(source: string, world: World): Promise<{ identifier: string } | null> {
        const worldName = world === 'isolated' ? ISOLATED_WORLD : undefined;
        return this.tab.session.offer('Page.addScriptToEvaluateOnNewDocument', { source, worldName });
    }

    private deliver(uniqueContextId: string, message: ShimMessage): Promise<unknown> {
        return this.tab.session.offer('Runtime.evaluate', {
            uniqueContextId,
            expression: `${RECEIVER}(${JSON.stringify(message)})`,
        });
    }

    private async receive(
        { uniqueId, name, auxData }: Protocol.Runtime.ExecutionContextDescription,
        payload: string,
    ): Promise<void> {
        const { tab } = this;
        const message: ShimMessage = JSON.parse(payload);
        const own = [...this.contexts.values()].findLast(
            each => each.auxData.frameId === auxData.frameId && !each.name,
        );
        const origin = own?.origin.startsWith('http') ? own.origin : 'null';
        const isMainFrame = auxData.frameId === tab.targetId;
        const world = name === ISOLATED_WORLD ? 'isolated' : 'page';
        if (message.kind === 'bridge') {
            const messageId = `${tab.targetId}-${++this.lastMessage}`;
            const data = String(message.data);
            const weight = Math.max(data.length, LEAST_WEIGHT);
            if (this.addToBacklog(origin, weight)) {
                this.unanswered.set(messageId, { contextId: uniqueId, origin, weight });
                tab.notify('message', { messageId, origin, isMainFrame, world, data });
            }
        } else if (message.kind === 'title' && world === 'isolated') {
            tab.notify('titleChanged', { title: message.title });
        } else if (message.kind === 'otherScheme' && world === 'isolated') {
            await tab.loads.askAbout(message.url, isMainFrame, false);
        } else if (message.kind === 'permission') {
            const { allow } = await tab.ask('permission', { origin, permissions: message.permissions });
            await this.deliver(uniqueId, { kind: 'permitted', id: message.id, allow });
        }
    }
}
