import { NodeHttp } from '../../dev/host/http';
import { addressFor } from '../../dev/host/reach';
import { describeHttpContract } from '../support/httpContract';

const reach = { sitesPort: 8080, loopbackOnly: true };

describeHttpContract(() => new NodeHttp(reach));

test('under test, only loopback has an address', () => {
    expect(addressFor(new URL('http://news.localhost/'), reach)).toEqual({ host: '127.0.0.1', port: 8080 });
    expect(() => addressFor(new URL('https://news.example/'), reach)).toThrow('not on loopback');
});
