import type { TFunction } from 'i18next';
import prettyBytes from 'pretty-bytes';
import type { Activity, Download } from '../../core/downloads/download';
import type { Failure } from '../../core/downloads/failure';
import type { OngoingWork } from '../../services/background';

export function speedText(bytesPerSecond: number, t: TFunction): string {
    return t('downloads.speed', { size: prettyBytes(Math.round(bytesPerSecond)) });
}

export function amountText({ receivedBytes, totalBytes }: Download | Activity, t: TFunction): string {
    if (totalBytes === null && receivedBytes === 0) {
        return t('downloads.unknownSize');
    }
    const received = prettyBytes(receivedBytes);
    return totalBytes === null || totalBytes === receivedBytes
        ? received
        : t('downloads.amount', { received, total: prettyBytes(totalBytes) });
}

function timeLeftText(seconds: number, t: TFunction): string {
    const minutes = Math.round(seconds / 60);
    if (minutes >= 60) {
        return t('downloads.hoursLeft', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    }
    return seconds >= 60 ? t('downloads.minutesLeft', { minutes }) : t('downloads.secondsLeft', { seconds });
}

export function activityText(activity: Activity, t: TFunction): string {
    const { receivedBytes, totalBytes, bytesPerSecond } = activity;
    const amount = amountText(activity, t);
    if (receivedBytes === totalBytes) {
        return `${amount} · ${t('downloads.saving')}`;
    }
    if (bytesPerSecond === 0) {
        return `${amount} · ${t('downloads.connecting')}`;
    }
    return totalBytes === null
        ? amount
        : `${amount} · ${timeLeftText(Math.ceil((totalBytes - receivedBytes) / bytesPerSecond), t)}`;
}

export function failureText({ reason, status, neededBytes }: Failure, t: TFunction): string {
    return neededBytes
        ? t('downloads.needsSpace', { size: prettyBytes(neededBytes) })
        : t(`downloads.failure.${reason}`, { status });
}

/** The notification for the downloads that run or wait. The system keeps its text, so it names no incognito file. */
export function ongoingWorkOf(
    wanted: Download[],
    activities: Record<string, Activity | undefined>,
    t: TFunction,
): OngoingWork {
    const shown = wanted.find(({ state }) => state === 'running') ?? wanted[0];
    const activity = activities[shown.id];
    const name = shown.incognito ? t('downloads.incognitoFile') : shown.fileName;
    const title = wanted.length > 1 ? t('downloads.andMore', { name, count: wanted.length - 1 }) : name;
    const channel = t('downloads.title');
    if (shown.state !== 'running' || !activity) {
        const text = t(`downloads.state.${shown.state}`);
        return { channel, title, text, progress: shown.state === 'running' ? 'unknown' : 'waiting' };
    }
    const progress = activity.totalBytes ? Math.floor((activity.receivedBytes * 100) / activity.totalBytes) : 'unknown';
    return { channel, title, text: activityText(activity, t), progress };
}
