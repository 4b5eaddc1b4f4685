import { isDue, RETRY_FIRST_FETCH_AFTER } from '../../core/blocker/schedule';
import type { Services } from '../../services';
import type { LiveSettings } from '../settings';
import type { FilterLists } from './lists';

type UpdateServices = Pick<Services, 'clock' | 'logger' | 'network' | 'scheduler' | 'shell'>;

/** Fetches each list whenever it is due, for as long as the app runs. Resolves after the first round. */
export function keepListsFresh(lists: FilterLists, settings: LiveSettings, services: UpdateServices): Promise<void> {
    const { clock, logger, network, scheduler, shell } = services;

    async function fetchDue(isFreshStart: boolean): Promise<void> {
        for (const { id } of lists.all.value) {
            // Asked anew for each list, as the phone may leave Wi-Fi halfway.
            const connection = await network.connection();
            const circumstances = { now: clock.now(), isUnmetered: connection === 'unmetered', isFreshStart };
            const isWanted = lists.all.value.some(list => list.id === id && isDue(list, circumstances));
            if (isWanted && connection !== 'offline' && settings.value.blockingEnabled) {
                await lists.update(id).catch(error => logger.error('A filter list could not be updated', error));
            }
        }
    }

    async function fetchNowAndLater(isFreshStart: boolean): Promise<void> {
        await fetchDue(isFreshStart);
        scheduler.after(RETRY_FIRST_FETCH_AFTER, () => fetchNowAndLater(false));
    }

    network.onChange(() => fetchDue(true));
    shell.onForegroundChange(inForeground => inForeground && fetchDue(false));
    settings.watch((now, before) => now.blockingEnabled && !before.blockingEnabled && fetchDue(true));
    return fetchNowAndLater(true);
}
