import { compile, engineOf, rulesFor } from '../../core/filters/engineOf';

const LIST = [
    "site.*##div:has(> p:has-text(it's é)):upward(2):remove-attr(/^on/)",
    'site.*>>#$#@media (width < 9px) { p { top: calc(1px + (2px)) } }',
    'site.*##p:style(background: url(x))',
    "site.*##+js(rpnt, script, /a.{1\\,2}(?<!b)/s, 'c, d', sedCount, 1)",
    'site.*##+js(trusted-json-edit, ..a[?.b^="c"]+={"d":1})',
    "site.*#$#abort-current-inline-script $ 'a b'; json-prune c",
].join('\n');

export function sample() {
    const { hiding, scriptlets } = rulesFor(engineOf(LIST), 'https://site.co.uk/');
    return [compile(LIST).skipped, hiding, Array.from(scriptlets.values())];
}
