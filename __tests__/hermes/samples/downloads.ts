import prettyBytes from 'pretty-bytes';
import { judgeOpening } from '../../../src/core/downloads/answers';
import { cleanFileName, fileNameFrom } from '../../../src/core/downloads/fileName';
import { divide } from '../../../src/core/downloads/segments';

export function sample() {
    const url = 'https://files.example/F%C3%A4hre';
    const headers = {
        'content-range': 'bytes 0-4999999999/5000000000',
        'last-modified': 'Thu, 08 Jan 2026 10:00:00 GMT',
        date: 'Thu, 08 Jan 2026 10:00:01 GMT',
    };
    return [
        fileNameFrom({ url, contentType: 'application/pdf' }),
        fileNameFrom({ url, contentDisposition: 'attachment; filename="FÃ¤hre.zip"' }),
        cleanFileName(`${'時'.repeat(100)}.pdf`),
        judgeOpening({ status: 206, headers }, true, 'maps.zip'),
        divide(5_000_000_000, 3),
        prettyBytes(5_120_000_000),
    ];
}
