import type { Services } from '../services';
import { camera } from './camera';
import { documents } from './documents';
import { createHttp } from './http';
import { logger } from './logger';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { sharing } from './sharing';
import { shell } from './shell';
import NativeCrypto from './specs/NativeWinnowCrypto';
import { createKeyValues, sql } from './storage';
import { clock, scheduler } from './time';
import { webView } from './webView';

export function createPhoneServices(): Services {
    return {
        camera,
        clock,
        crypto: NativeCrypto,
        documents,
        http: createHttp(),
        keyValues: createKeyValues(),
        logger,
        network: createNetwork(),
        permissions,
        scheduler,
        sharing,
        shell,
        sql,
        webView,
    };
}
