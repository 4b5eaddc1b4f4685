/** What an element says of itself, by its tag, its ARIA role and the words of its class and id. */
export type Role = 'body' | 'byline' | 'caption' | 'clutter' | 'comments' | 'unseen' | null;

function anyWord(words: string): RegExp {
    return new RegExp(`(?:^|[^a-z])(?:${words.trim().split(/\s+/).join('|')})s?(?![a-z])`);
}

const COMMENTS = anyWord('comment commentlist disqus respond replies discussion');
const CAPTION = anyWord('[a-z]*caption credit cutline');
const BYLINE = anyWord('byline author');
const CLUTTER = anyWord(`
    ad advert[a-z]* adsense sponsor[a-z]* promo[a-z]* banner cta
    shar(?:e|ing)[a-z]* social[a-z]* follow like rating vote print toolbar tool
    related[a-z]* recommend[a-z]* recirc[a-z]* popular trending teaser read-?(?:more|next|also) more-(?:on|from|stories)
    newsletter subscri(?:be|ption) sign-?up login donat(?:e|ion)
    nav navbar navigation menu breadcrumb pagination pager toc editsection
    sidebar aside rail footer masthead
    cookie consent modal popup overlay tooltip
    meta metadata date timestamp tag categories bio copyright disclaimer disclosure
    gallery slideshow carousel player noprint nocontent`);
const BODY = /(?:article|entry|post|story|news|blog)[-_]{0,2}(?:body|content|text)(?![-_a-z])/;
/** Names that tell of a state or a subject, such as `has-sidebar` and `tag-social`, and not of what the element is. */
const QUALIFIERS = /(?:^|\s)(?:tag|category|topic|format)-\S+|(?:^|[\s_-])(?:has|with|without|no|is)[-_]\S+/g;
const UNSEEN = /(?<!not-)sr-only|screen-?reader|visually-?hidden/;

const CLUTTER_TAGS = new Set(['nav', 'aside', 'footer', 'header', 'form', 'dialog', 'menu', 'label']);
const CLUTTER_ROLES = 'navigation complementary contentinfo banner dialog alertdialog menu search toolbar tablist';
const CLUTTER_BY_ARIA = ['[aria-hidden=true]', ...CLUTTER_ROLES.split(' ').map(role => `[role=${role}]`)].join();
/** The id of a heading or a section is often made from its own words. */
const NAMED_BY_WORDS = 'h1,h2,h3,h4,h5,h6,:is(h2,h3,h4)>*,section,.section';
const SIGNS_OF_ARTICLE = [
    'h1,header h2,[rel=author],[class*=byline]',
    'main,p~p,br~br~br,[itemprop=articleBody],.entry-content,.article-body',
].join();

function roleByName(names: string): Role {
    const words = names
        .replace(/([a-z])(?=[A-Z])/g, '$1-')
        .toLowerCase()
        .replace(QUALIFIERS, ' ');
    if (UNSEEN.test(words)) {
        return 'unseen';
    }
    if (COMMENTS.test(words)) {
        return 'comments';
    }
    if (BODY.test(words)) {
        return 'body';
    }
    if (CAPTION.test(words)) {
        return 'caption';
    }
    return BYLINE.test(words) ? 'byline' : CLUTTER.test(words) ? 'clutter' : null;
}

/** Pages repeat their class names, so each is judged once. */
export function createRoleReader(): (element: Element, tag: string) => Role {
    const known = new Map<string, Role>();
    return (element, tag) => {
        if (tag === 'figcaption') {
            return 'caption';
        }
        const id = element.getAttribute('id') ?? '';
        const isIdTelling = id === 'comments' || (id !== '' && !element.matches(NAMED_BY_WORDS));
        const names = [element.getAttribute('class'), isIdTelling ? id : '', element.getAttribute('itemprop')].join(
            ' ',
        );
        let role = known.get(names);
        if (role === undefined) {
            known.set(names, (role = roleByName(names)));
        }
        return role ?? (CLUTTER_TAGS.has(tag) || element.matches(CLUTTER_BY_ARIA) ? 'clutter' : null);
    };
}

/** Names mislead: a page's whole content can be in a `sidebar-layout`, and its headline is often in a `header`. */
export function mayHoldArticle(aside: Element): boolean {
    return aside.querySelector(SIGNS_OF_ARTICLE) !== null || aside.closest('td,th,blockquote') !== null;
}

export function isAside(role: Role): boolean {
    return role !== null && role !== 'body';
}
