import { Mutex } from 'async-mutex';
import type { Bookmark } from '../../core/library/bookmark';
import { CATEGORIES, type Category, isLive, type Removal } from '../../core/sync/records';
import {
    DISCONNECTED,
    isFileProblem,
    type Problem,
    SyncFailure,
    type SyncStatus,
    type Tally,
} from '../../core/sync/status';
import type { Services } from '../../services';
import type { SignInRefusal } from '../../services/google';
import type { Storage } from '../../storage';
import { Watched } from '../watched';
import { Backup } from './backup';
import { type Collections, createCollections, type Owners } from './collections';
import { DeletionGuard } from './deletionGuard';
import { DriveApi } from './driveApi';
import { DriveStore } from './driveStore';
import { type Outcome, Round } from './round';

export type SyncServices = Pick<
    Services,
    'clock' | 'crypto' | 'google' | 'http' | 'logger' | 'network' | 'scheduler'
> & {
    shell: Pick<Services['shell'], 'onForegroundChange'>;
};

const AFTER_CHANGE_MS = 5000;
/** Every page changes the history, and its whole file is sent each time. */
const AFTER_VISIT_MS = 10 * 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 64_000;
const PASSING: Problem[] = ['unreachable', 'overtaken'];

/** Keeps the chosen categories in step with the user's Drive, and says how that is going. */
export class Sync {
    readonly status = new Watched<SyncStatus>(DISCONNECTED);
    private readonly running = new Mutex();
    private readonly timers = new Set<string>();
    private readonly guard: DeletionGuard;
    private loadedCollections: Collections | null = null;
    private api: DriveApi | null = null;
    private failuresInARow = 0;

    constructor(
        private readonly storage: Storage,
        private readonly owners: Owners,
        private readonly services: SyncServices,
    ) {
        this.guard = new DeletionGuard(storage.bookmarks);
    }

    get backup(): Backup {
        return new Backup(this.collections, this.services);
    }

    private get collections(): Collections {
        return (this.loadedCollections ??= createCollections(this.storage, this.owners, this.services));
    }

    private get chosen(): Category[] {
        return this.status.value.account === null ? [] : this.owners.settings.value.syncCategories;
    }

    /** From here on it syncs by itself. It does not wait for the first sync. */
    async start(): Promise<void> {
        const { network, shell } = this.services;
        this.update({ ...(await this.storage.sync.loadMemory()) });
        for (const category of CATEGORIES) {
            const delay = category === 'history' ? AFTER_VISIT_MS : AFTER_CHANGE_MS;
            this.collections[category].watch(() => this.sendAfter(delay, category));
        }
        this.storage.history.events.on('erased', () => this.sendAfter(AFTER_CHANGE_MS, 'history'));
        this.owners.settings.watch(
            (now, before) => now.syncCategories.join() !== before.syncCategories.join() && this.syncNow(),
        );
        network.onChange(connection => connection !== 'offline' && this.status.value.problem && this.syncNow());
        // Timers stand still in the background, so what is waiting for one is sent on the way out.
        shell.onForegroundChange(inForeground =>
            inForeground ? this.syncNow() : this.sendChanges(this.chosen.filter(each => each !== 'history')),
        );
        void this.syncNow();
    }

    /** Also for reconnecting. Gives why it came to nothing, if it did. */
    async connect(): Promise<SignInRefusal | null> {
        const signedIn = await this.services.google.signIn();
        if (typeof signedIn === 'string') {
            return signedIn;
        }
        if (signedIn.email !== this.status.value.account) {
            await this.changeAccount(signedIn.email);
        }
        void this.syncNow();
        return null;
    }

    /** The ledger is kept, so that connecting again carries on from here. */
    async disconnect(): Promise<void> {
        await this.changeAccount(null);
        await this.services.google.signOut();
    }

    async answerDeletion(answer: 'delete' | 'keep'): Promise<void> {
        await this.running.runExclusive(() =>
            answer === 'delete' ? this.guard.approve() : this.guard.keep(this.services.clock.now()),
        );
        await this.syncNow();
    }

    /** It never rejects: the status says how it went. Tombstones are purged even with no account. */
    syncNow(): Promise<void> {
        return this.inTurn(async () => {
            await this.storage.sync.purgeTombstones(this.services.clock.now());
            await (this.status.value.account !== null && this.run(this.chosen));
        });
    }

    private changeAccount(account: string | null): Promise<void> {
        this.update({ account: null });
        this.api?.stop();
        return this.running.runExclusive(async () => {
            this.guard.reset();
            await this.storage.sync.saveMemory({ ...DISCONNECTED, account });
            this.status.set({ ...DISCONNECTED, account });
        });
    }

    private sendAfter(delay: number, category: Category): void {
        if (this.chosen.includes(category)) {
            this.once(`${category} ${delay}`, delay, () => this.sendChanges([category]));
        }
    }

    /** Asks nothing of the network unless there is something to send. */
    private sendChanges(categories: Category[]): Promise<void> {
        return this.inTurn(async () => {
            const changed: Category[] = [];
            for (const category of categories.filter(each => this.chosen.includes(each))) {
                changed.push(...((await this.newRound(() => {}).hasUnsent(category)) ? [category] : []));
            }
            await (changed.length > 0 && this.run(changed));
        });
    }

    private async run(categories: Category[]): Promise<void> {
        const outcomes = new Map<Category, Outcome>();
        this.update({ isSyncing: true });
        const problem = await this.problemOf(this.newRound(outcomes.set.bind(outcomes)), categories);
        if (outcomes.has('bookmarks') ? outcomes.get('bookmarks') !== 'held' : !this.chosen.includes('bookmarks')) {
            this.guard.reset();
        }
        this.update({ ...this.summaryOf(outcomes, problem === null), problem, isSyncing: false });
        this.failuresInARow = problem ? this.failuresInARow + 1 : 0;
        if (problem && PASSING.includes(problem)) {
            const delay = Math.min(FIRST_RETRY_MS * 2 ** (this.failuresInARow - 1), LONGEST_RETRY_MS);
            this.once('retry', delay + Math.random() * FIRST_RETRY_MS, () => this.syncNow());
        }
        await this.storage.sync.saveMemory(this.status.value);
    }

    private async problemOf(round: Round, categories: Category[]): Promise<SyncStatus['problem']> {
        try {
            if ((await this.services.network.connection()) === 'offline') {
                return 'offline';
            }
            await round.run(categories);
            return null;
        } catch (error) {
            if (error instanceof SyncFailure && !isFileProblem(error.problem)) {
                return error.problem;
            }
            this.services.logger.error('A sync failed', error);
            return 'failed';
        }
    }

    private summaryOf(outcomes: Map<Category, Outcome>, isWhole: boolean): Partial<SyncStatus> {
        const before = this.status.value;
        const at = this.services.clock.now();
        const tallies: Partial<Record<Category, Tally>> = {};
        const fileProblems: SyncStatus['fileProblems'] = {};
        for (const category of this.chosen) {
            const outcome = outcomes.get(category) ?? before.fileProblems[category];
            if (typeof outcome === 'object' && Object.values(outcome).some(count => count > 0)) {
                tallies[category] = outcome;
            } else if (typeof outcome === 'string' && outcome !== 'held') {
                fileProblems[category] = outcome;
            }
        }
        return {
            fileProblems,
            heldDeletion: this.guard.question,
            syncedAt: isWhole ? at : before.syncedAt,
            lastChanges: Object.keys(tallies).length > 0 ? { at, tallies } : before.lastChanges,
        };
    }

    private newRound(report: (category: Category, outcome: Outcome) => void): Round {
        const { services, collections, guard } = this;
        this.api = new DriveApi(services);
        return new Round({
            store: new DriveStore(this.api, services.clock),
            collections,
            repository: this.storage.sync,
            time: services,
            report,
            mayGoOn: (category, removals, { records }) =>
                this.chosen.includes(category) &&
                (category !== 'bookmarks' ||
                    guard.allows(removals as Removal<Bookmark>[], records.filter(isLive).length)),
        });
    }

    private inTurn(task: () => Promise<void>): Promise<void> {
        return this.running.runExclusive(task).catch(error => this.services.logger.error('A sync failed', error));
    }

    /** Sets a timer, unless one of that name is running. */
    private once(name: string, delay: number, task: () => unknown): void {
        if (!this.timers.has(name)) {
            this.timers.add(name);
            this.services.scheduler.after(delay, () => this.timers.delete(name) && task());
        }
    }

    private update(changes: Partial<SyncStatus>): void {
        this.status.set({ ...this.status.value, ...changes });
    }
}
