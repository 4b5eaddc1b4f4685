import type { ReactElement } from 'react';
import { CameraGroup } from './CameraGroup';
import { ClockGroup } from './ClockGroup';
import { DeviceGroup } from './DeviceGroup';
import { GoogleGroup } from './GoogleGroup';
import type { PanelProps } from './Group';
import { LockGroup } from './LockGroup';
import { PowerGroup } from './PowerGroup';
import { SitesGroup } from './SitesGroup';
import { SpeechGroup } from './SpeechGroup';
import { SystemGroup } from './SystemGroup';

/** The controls for what a phone would supply. */
export function Panel(props: PanelProps): ReactElement {
    return (
        <aside className="panel" aria-label="Device panel">
            <SitesGroup {...props} />
            <GoogleGroup {...props} />
            <DeviceGroup {...props} />
            <LockGroup {...props} />
            <PowerGroup {...props} />
            <ClockGroup {...props} />
            <SystemGroup {...props} />
            <CameraGroup {...props} />
            <SpeechGroup {...props} />
        </aside>
    );
}
