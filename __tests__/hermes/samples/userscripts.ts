import { changesBetween } from '../../../src/core/userscripts/changes';
import { addressTest } from '../../../src/core/userscripts/hosts';
import { hasClaimedHashes } from '../../../src/core/userscripts/integrity';
import { packageCode } from '../../../src/core/userscripts/packaging';
import { isInScope } from '../../../src/core/userscripts/patterns';
import { joinAsBase64 } from '../../../src/core/userscripts/pieces';
import { reachOf } from '../../../src/core/userscripts/reach';
import { draftOf, NO_ASSETS } from '../../../src/core/userscripts/script';
import { isNewer } from '../../../src/core/userscripts/version';
import { finish } from '../../../src/core/work';
import { script } from '../../support/userscript';

const ABC = [new Uint8Array([97]), new Uint8Array([98, 99])];
const HASHES_OF_ABC = [
    'md5=900150983cd24fb0d6963f7d28e17f72',
    'sha256-ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=',
    'sha384-ywB1P0WjXou1oD1pmsZQBycsMqsO3tFjGotgWkP/W+2AhgcroefMI1i67KE0yCWn',
];

export function sample() {
    const header = ['match *://*.shop.tld/*', 'include /forum\\d+/', 'grant GM.setValue', 'connect münchen.de'];
    const draft = draftOf(script('Sample', header), null);
    const urls = ['https://www.shop.co.uk/', 'https://shop.example.org/', 'http://a.org/forum12'];
    return {
        reach: reachOf(draft),
        runs: urls.map(url => isInScope(draft.header.scope, addressTest(url), true)),
        code: packageCode({ ...draft, assets: NO_ASSETS }, 1, false, '3c9a'),
        hashes: HASHES_OF_ABC.map(hash => finish(hasClaimedHashes(`a.js#${hash}`, ABC))),
        base64: finish(joinAsBase64(ABC)),
        changes: changesBetween('a\nb', 'a\nc'),
        isNewer: isNewer('1.10', '1.9'),
    };
}
