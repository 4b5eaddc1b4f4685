import { NodeHttp } from '../../dev/host/http';
import { addressFor } from '../../dev/host/reach';
import { startSites } from '../../dev/sites/startSites';
import { describeHttpContract } from '../support/httpContract';

const reach = { sitesPort: 8080, loopbackOnly: true };

describeHttpContract(() => new NodeHttp(reach));

test('under test, only loopback has an address', () => {
    expect(addressFor(new URL('http://news.localhost/'), reach)).toEqual({ host: '127.0.0.1', port: 8080 });
    expect(() => addressFor(new URL('https://news.example/'), reach)).toThrow('not on loopback');
});

test('the demo sites are trusted over https, unless a test says otherwise', async () => {
    const sites = await startSites();
    const http = new NodeHttp({ sitesPort: sites.port, tls: sites.tls, loopbackOnly: true });
    const get = url => http.send({ url, method: 'GET', headers: {}, timeout: 60_000 }).head;
    sites.setHttps('forum', 'untrusted');
    sites.setHttps('search', 'none');
    try {
        expect((await get('https://news.localhost/')).status).toBe(200);
        await expect(get('https://forum.localhost/')).rejects.toThrow('certificate');
        await expect(get('https://search.localhost/')).rejects.toThrow('TLS');
        expect(sites.log.map(({ url }) => url)).toEqual(['https://news.localhost/']);
    } finally {
        sites.close();
    }
});
