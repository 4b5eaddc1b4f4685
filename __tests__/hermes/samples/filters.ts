import { engineOf, rulesFor } from '../../core/filters/engineOf';

export function sample() {
    const engine = engineOf('||ads.example^$3p\n/\\/ad\\d+/\n@@/keep/*$image\n##.ad\nsite.*##p:not(.é) > a');
    const urls = ['https://ads.example/', 'https://ads.example/keep/a', 'https://x.example/ad1', 'https://x.example/'];
    return [
        urls.map(url => engine.match(url, 'https://site.co.uk/', 'image')),
        rulesFor(engine, 'https://site.co.uk/').hiding,
    ];
}
