import type { Services } from '../../../src/services';
import type { HostApi } from '../../protocol';
import type { Phone } from '../phone';

const NEARLY_FULL_BYTES = 1_000_000;

/** The host's files, with the panel's battery, storage and notification shade. */
export function createDownloadServices(host: HostApi, phone: Phone): Pick<Services, 'background' | 'files' | 'power'> {
    const { partPath, partSizes, resetPart, appendToPart, flushPart, removePart, namesIn, publish, remove } =
        host.files;
    return {
        background: {
            hold: async ({ title, text }) => phone.set({ notification: `${title}: ${text}` }),
            release: async () => phone.set({ notification: '' }),
        },
        files: {
            ...{ partPath, partSizes, resetPart, appendToPart, flushPart, removePart, namesIn, publish, remove },
            space: async () => ({
                ...(await host.files.space()),
                ...(phone.now.isNearlyFull && { free: NEARLY_FULL_BYTES }),
            }),
            async pickFolder() {
                phone.set({ systemShows: 'The folder picker, in which Documents is chosen' });
                return { uri: 'Documents', name: 'Documents' };
            },
            async open(folderUri, file) {
                const outcome = await host.files.open(folderUri, file);
                phone.set({ systemShows: outcome === 'opened' ? `A viewer for ${file.uri}` : '' });
                return outcome;
            },
        },
        power: {
            battery: async () => phone.now.battery,
            onChange: listener => phone.watch('battery', listener),
        },
    };
}
