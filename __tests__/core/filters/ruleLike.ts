import fc from 'fast-check';

const from = (words, constraints) => fc.array(fc.constantFrom(...words.split(' ')), constraints);

const pattern = from('|| | ^ * / . ads example.org é ? = [ ( \\ % $ - :', { maxLength: 7 }).map(parts =>
    parts.join(''),
);
const regex = from('a \\d \\W . [^a] [\\]-] [] ( ) (a|b) (?= (?<! | * + ? {2} {0,3} {9,} ^ $ \\b \\1 \\/ é', {
    minLength: 1,
    maxLength: 7,
}).map(parts => `/${parts.join('')}/`);
const options = from(
    'script ~image frame doc all popup 3p ~3p strict1p important badfilter match-case genericblock domain=a.org|~b.a.org ' +
        'domain=a.* domain=~é.org domain=[::1] domain=/a+/ domain= to=a.org to=~a.* denyallow=b.org method=get redirect=noopjs ' +
        'redirect=: removeparam removeparam=/(/ removeparam=~a urlskip=?u urlskip=-base64 __proto__ =',
    { maxLength: 3 },
).map(names => (names.length > 0 ? `$${names.join()}` : ''));

/** Lines made of the pieces of network rules, of which some are rules. */
export const ruleLike = fc
    .tuple(fc.constantFrom('', '', '@@'), fc.oneof(pattern, regex), options)
    .map(parts => parts.join(''));
