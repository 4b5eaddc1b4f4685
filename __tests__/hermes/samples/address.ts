import { displayOrigin } from '../../../src/core/address/display';
import { destinationOf } from '../../../src/core/address/input';

export function sample() {
    const typed = [
        'münchen.de',
        'аpple.com',
        'https://evil.example/x@bank.example/',
        '[::1]:8080',
        'a.org/é?q=two words',
        '3.14',
    ];
    return typed.map(text => destinationOf(text, 'https://search.example/?q=%s')).map(url => [url, displayOrigin(url)]);
}
