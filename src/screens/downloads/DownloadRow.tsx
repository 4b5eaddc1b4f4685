import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, Row, RowButton } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { type Activity, type Download, hasEnded } from '../../core/downloads/download';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { activityText, amountText, failureText } from '../../store/downloads/wording';
import { kindIcon } from './kindIcon';
import { mainActionOf } from './mainAction';
import { SegmentBar } from './SegmentBar';

interface DownloadRowProps {
    download: Download;
    onDetails(id: string): void;
}

function statusOf(download: Download, activity: Activity | undefined, t: TFunction): string {
    const amount = amountText(download, t);
    if (download.error) {
        return failureText(download.error, t);
    }
    switch (download.state) {
        case 'done':
            return `${amount} · ${displayOrigin(download.url)}`;
        case 'paused':
            return `${t('downloads.state.paused')} · ${amount}`;
        case 'running':
            return activity ? activityText(activity, t) : amount;
        default:
            return amount;
    }
}

/** A download, how it stands, and the one thing most likely to be done with it. */
export const DownloadRow = memo(({ download, onDetails }: DownloadRowProps): ReactElement => {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const { id, fileName: name, state, error } = download;
    const activity = useAppSelector(({ downloads }) => downloads.activity[id]);
    const main = mainActionOf(download, t);
    const showDetails = (): void => onDetails(id);

    function renderControl(): ReactElement {
        if (state === 'queued' || state === 'waitingWifi' || state === 'pausedBattery') {
            return <Badge text={t(`downloads.state.${state}`)} tone={state === 'queued' ? 'text' : 'warning'} />;
        }
        if (main && state !== 'done') {
            const label = t('downloads.actionOn', { action: main.title, name });
            // The key makes Resume a new button, which takes a tap while Pause is still closing the connections.
            return <IconButton key={state} icon={main.icon} label={label} onPress={() => attempt(main.run)} />;
        }
        return <RowButton icon="more" label={t('downloads.detailsOf', { name })} onPress={showDetails} />;
    }

    return (
        <>
            <Row
                title={name}
                detail={statusOf(download, activity, t)}
                detailTone={error ? 'danger' : 'muted'}
                lines={state === 'running' ? 1 : 2}
                icon={error ? 'alert' : download.incognito ? 'incognito' : kindIcon(name)}
                iconTone={error ? 'danger' : state === 'running' ? 'accent' : 'text'}
                trailing={renderControl()}
                onPress={main && state === 'done' ? () => attempt(main.run) : showDetails}
                onLongPress={showDetails}
            />
            {!hasEnded(download) && (
                <SegmentBar
                    label={t('downloads.progressOf', { name })}
                    segments={(activity ?? download).segments}
                    isMoving={state === 'running'}
                />
            )}
        </>
    );
});
