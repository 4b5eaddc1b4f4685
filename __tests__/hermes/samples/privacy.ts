import { secureUrlOf, withoutTracking, withSchemeLeftOpen } from '../../../src/core/privacy/addresses';

export function sample() {
    return [
        withoutTracking('https://a.example/?id=1&UTM_source=x&hsCtaTracking#top'),
        withoutTracking(`https://a.example/?${'gclid=1&'.repeat(20_000)}id=${'7'.repeat(200_000)}`).length,
        secureUrlOf('http://a.example/'),
        withSchemeLeftOpen('example.com'),
    ];
}
