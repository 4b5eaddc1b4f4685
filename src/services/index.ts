import type { Background } from './background';
import type { Camera } from './camera';
import type { Clock, Scheduler } from './time';
import type { Crashes } from './crashes';
import type { Crypto } from './crypto';
import type { Curtain } from './curtain';
import type { Documents } from './documents';
import type { Files } from './files';
import type { Google } from './google';
import type { Http } from './http';
import type { Logger } from './logger';
import type { Network } from './network';
import type { Owner } from './owner';
import type { Permissions } from './permissions';
import type { Power } from './power';
import type { Secrets } from './secrets';
import type { Sharing } from './sharing';
import type { Shell } from './shell';
import type { Speech } from './speech';
import type { KeyValues, Sql } from './storage';
import type { WebView } from './webView';

/** Everything outside the app. Each entry point hands one set of these to `createApp`. */
export interface Services {
    background: Background;
    camera: Camera;
    clock: Clock;
    crashes: Crashes;
    crypto: Crypto;
    curtain: Curtain;
    documents: Documents;
    files: Files;
    google: Google;
    http: Http;
    keyValues: KeyValues;
    logger: Logger;
    network: Network;
    owner: Owner;
    permissions: Permissions;
    power: Power;
    scheduler: Scheduler;
    secrets: Secrets;
    sharing: Sharing;
    shell: Shell;
    speech: Speech;
    sql: Sql;
    webView: WebView;
}
