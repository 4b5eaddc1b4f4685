import { originOf } from '../../core/address/url';
import { handoffScript } from '../../core/bridge';
import { powersOf } from '../../core/userscripts/grants';
import type { Header } from '../../core/userscripts/header';
import { addressTest } from '../../core/userscripts/hosts';
import { packageCode, packageTicket } from '../../core/userscripts/packaging';
import { fitsGlob, originRulesOf, type Pattern } from '../../core/userscripts/patterns';
import { INTAKE_NAME } from '../../core/userscripts/protocol';
import { isActive, type Userscript } from '../../core/userscripts/script';
import { wantsIsolation } from '../../core/userscripts/world';
import pageRuntime from '../../generated/userscripts';
import type { Crypto } from '../../services/crypto';
import type { World } from '../../services/webView';
import type { Web } from '../pages';
import type { Sender } from '../pages/bridge';
import type { LivePage, Visit } from '../pages/livePage';
import type { SetupSource, WantedScript } from '../pages/setup';
import type { InstalledScripts } from './installed';
import type { ScriptValues } from './values';

/** What is worked out once for each version of a script. */
interface Prepared {
    script: Userscript;
    serial: number;
    size: number;
    world: World;
    /** The origins that the web view can tell by itself. Others are named as they are seen. */
    originRules: string[];
    /** Its patterns without their paths. */
    sites: Pattern[];
    startsWithValues: boolean;
}

/** The scripts that a visit is known to need, with the origins that each needs beyond its rules. */
interface Needs {
    seenUrls: Set<string>;
    origins: Map<Prepared, Set<string>>;
}

/** This much is registered in every tab, so that it is never late. The rest waits until one of its sites is seen. */
const AHEAD = { scripts: 8, size: 200_000 };
/** Values are registered anew after each change. A script with more than this waits for them instead. */
const TICKET_VALUES_LIMIT = 250_000;

const WORLDS: World[] = ['page', 'isolated'];
/** While one registration replaces another, a document can get both. */
const RUNTIME = `if (!globalThis.${INTAKE_NAME}) {${pageRuntime}\n}`;
/** Has each frame ask whether it started without its scripts. */
const ANNOUNCEMENT: WantedScript = {
    id: 'userscripts',
    world: 'page',
    origins: ['*'],
    source: () => handoffScript('userscripts', null),
};

/** Registers scripts with the tabs that may need them, and for their own origins only. */
export class Injection implements SetupSource {
    private readonly prepared = new WeakMap<Header, Prepared>();
    private readonly tokens = new WeakMap<LivePage, WeakMap<Prepared, string>>();
    private needs = new WeakMap<Visit, Needs>();
    private active: Prepared[] = [];
    private ahead = new Set<Prepared>();
    private lastSerial = 0;

    constructor(
        private readonly web: Web,
        private readonly installed: InstalledScripts,
        private readonly values: ScriptValues,
        private readonly crypto: Crypto,
    ) {
        this.refresh();
        web.setup.add(this);
        installed.watch(() => this.refresh());
    }

    scripts(page: LivePage): WantedScript[] {
        if (this.active.length === 0) {
            return [];
        }
        const visit = page.upcoming;
        const { origins } = this.expect(visit, visit.url);
        visit.frameOrigins.forEach(origin => this.expect(visit, `${origin}/`));
        const wanted = this.active.filter(each => this.ahead.has(each) || origins.has(each));
        const byWorld = WORLDS.map(world => wanted.filter(each => each.world === world)).filter(all => all.length > 0);
        return [ANNOUNCEMENT, ...byWorld.flatMap(ofWorld => this.withRuntime(page, ofWorld, origins))];
    }

    /** Takes note of a document of the visit. The tab's next setup covers it. */
    expect(visit: Visit, url: string): Needs {
        const needs: Needs = this.needs.get(visit) ?? { seenUrls: new Set(), origins: new Map() };
        if (!needs.seenUrls.has(url)) {
            const [fits, origin] = [addressTest(url), originOf(url)];
            for (const each of this.active.filter(({ sites }) => sites.some(fits))) {
                const origins = needs.origins.get(each) ?? new Set();
                const isCovered = each.originRules.some(rule => fitsGlob(rule, origin));
                needs.origins.set(each, isCovered ? origins : origins.add(origin));
            }
            needs.seenUrls.add(url);
            this.needs.set(visit, needs);
        }
        return needs;
    }

    /** The script that was given this token, in the sender's tab and world. */
    holderOf(token: string, { page, world }: Sender): Userscript | undefined {
        return this.active.find(each => each.world === world && this.tokens.get(page)?.get(each) === token)?.script;
    }

    private refresh(): void {
        this.active = this.installed.value
            .filter(isActive)
            .map(script => this.prepared.get(script.header) ?? this.prepare(script));
        let room = AHEAD.size;
        const fitting = this.active.filter(({ size }) => size <= room && (room -= size) >= 0);
        this.ahead = new Set(fitting.filter(each => each.originRules.length > 0).slice(0, AHEAD.scripts));
        this.needs = new WeakMap();
    }

    private prepare(script: Userscript): Prepared {
        const { header, source, assets } = script;
        const texts = [source, ...assets.requires, ...assets.resources.map(resource => resource.base64)];
        const startsEarly = header.runAt === 'document-start' || header.runAt === 'document-body';
        const prepared: Prepared = {
            script,
            serial: ++this.lastSerial,
            size: texts.reduce((sum, text) => sum + text.length, 0),
            world: this.web.port.capabilities.isolatedWorlds && wantsIsolation(script) ? 'isolated' : 'page',
            originRules: Array.from(new Set(header.scope.included.flatMap(originRulesOf))),
            sites: header.scope.included.map(pattern => ('path' in pattern ? { ...pattern, path: '*' } : pattern)),
            startsWithValues: startsEarly && powersOf(header.grants).includes('values'),
        };
        this.prepared.set(header, prepared);
        return prepared;
    }

    /** The runtime goes only where a script may run. It has to come first, so when it changes they all do. */
    private withRuntime(page: LivePage, ofWorld: Prepared[], seenOrigins: Needs['origins']): WantedScript[] {
        const seen = ofWorld.map(each => Array.from(seenOrigins.get(each) ?? []));
        const origins = ofWorld.map((each, i) => each.originRules.concat(seen[i]));
        const id = `userscripts ${ofWorld.map((each, i) => `${each.serial} ${seen[i]}`)}`;
        return [
            { id, world: ofWorld[0].world, origins: Array.from(new Set(origins.flat())), source: () => RUNTIME },
            ...ofWorld.flatMap((each, i) => this.registrations(page, each, origins[i], id)),
        ];
    }

    private registrations(page: LivePage, prepared: Prepared, origins: string[], runtimeId: string): WantedScript[] {
        const { script, serial, world } = prepared;
        const store = this.values.of(script.id, page.incognito);
        const hasValues = prepared.startsWithValues && store.size <= TICKET_VALUES_LIMIT;
        const code = (): string => packageCode(script, serial, page.incognito, this.crypto.randomHex(16));
        const ticket = (): string =>
            packageTicket({
                serial,
                token: this.tokenFor(page, prepared),
                scope: script.header.scope,
                values: hasValues ? store.whole : null,
            });
        return [
            { id: `code ${serial} of ${runtimeId}`, world, origins, source: code },
            { id: `ticket ${serial} ${hasValues && store.revision} of ${runtimeId}`, world, origins, source: ticket },
        ];
    }

    private tokenFor(page: LivePage, prepared: Prepared): string {
        const ofPage = this.tokens.get(page) ?? new WeakMap<Prepared, string>();
        const token = ofPage.get(prepared) ?? this.crypto.randomHex(16);
        this.tokens.set(page, ofPage.set(prepared, token));
        return token;
    }
}
