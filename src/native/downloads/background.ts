import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { AndroidForegroundServiceType, AndroidImportance, AndroidVisibility } from 'react-native-notify-kit';
import type { Background, OngoingWork } from '../../services/background';
import { notifications } from '../onFirstUse';
import Native from '../specs/NativeWinnowDownloads';

const ID = 'downloads';

async function notify({ title, text, progress }: OngoingWork): Promise<void> {
    await notifications().displayNotification({
        id: ID,
        // The library reads these as HTML. A file's name has no angle brackets, but it can have an ampersand.
        title: title.replace(/&/g, '&amp;'),
        body: text,
        android: {
            channelId: ID,
            asForegroundService: true,
            foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
            smallIcon: 'icon_download',
            ongoing: true,
            onlyAlertOnce: true,
            autoCancel: false,
            visibility: AndroidVisibility.PRIVATE,
            pressAction: { id: 'default' },
            ...(progress === 'unknown' && { progress: { indeterminate: true } }),
            ...(typeof progress === 'number' && { progress: { max: 100, current: progress } }),
        },
    });
}

/** While the service's task is pending, React Native keeps its timers running. */
function createForegroundService(): Background {
    const inOrder = new Mutex();
    let isPrepared = false;
    let task: Promise<void> | null = null;
    let endTask = (): void => {};

    async function prepare(name: string): Promise<void> {
        notifications().registerForegroundService(() => task ?? Promise.resolve());
        notifications().onBackgroundEvent(async () => {});
        await notifications().createChannel({ id: ID, name, importance: AndroidImportance.LOW, vibration: false });
        isPrepared = true;
        // The service runs whatever the answer is, so it does not wait for one.
        notifications()
            .requestPermission()
            .catch(() => {});
    }

    return {
        hold: work =>
            inOrder.runExclusive(async () => {
                await (isPrepared || prepare(work.channel));
                task ??= new Promise(resolve => (endTask = resolve));
                await notify(work);
            }),
        release: () =>
            inOrder.runExclusive(async () => {
                endTask();
                task = null;
                await notifications().stopForegroundService();
            }),
    };
}

export function createBackground(): Background {
    const service = Platform.OS === 'android' ? createForegroundService() : null;
    return {
        async hold(work) {
            Native.keepAwake(work.progress !== 'waiting');
            await service?.hold(work);
        },
        async release() {
            Native.keepAwake(false);
            await service?.release();
        },
    };
}
