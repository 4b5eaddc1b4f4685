import {
    anything,
    attributeValue,
    constant,
    cookiePath,
    cookieValue,
    delayRange,
    emptyBody,
    inertAttribute,
    jsonEdit,
    jsonRemoval,
    number,
    type Parameter,
    pattern,
    position,
    required,
    responseType,
    shaped,
    storedValue,
} from './parameters';

export interface Signature {
    aliases?: string[];
    parameters: Parameter[];
    options?: string[];
    /** Where AdGuard reads a missing argument otherwise than uBlock Origin. */
    adGuardDefaults?: string[];
}

const COOKIE_OPTIONS = ['reload', 'domain', 'dontOverwrite'];
const NODE_OPTIONS = ['condition', 'includes', 'excludes', 'sedCount', 'stay', 'quitAfter'];
const BY_REQUEST = ['propsToMatch'];

const ADJUST_TIMER = { parameters: [pattern, shaped(/^(\d*|\*)$/), number] };
const SET_COOKIE = { parameters: [required, cookieValue, cookiePath], options: COOKIE_OPTIONS };
const SET_ANY_COOKIE = {
    parameters: [required, anything, shaped(/^(\d*|1day|1year)$/), cookiePath],
    options: COOKIE_OPTIONS,
};
const SET_ITEM = { parameters: [required, storedValue], options: ['reload'] };
const SET_ANY_ITEM = { parameters: [required, anything], options: ['reload'] };
const STRIP = {
    parameters: [required, anything, shaped(/^((asap|stay|complete) ?)*$/)],
    options: ['quitAfter'],
    adGuardDefaults: ['', '', 'stay'],
};
const PRUNE_RESPONSE = { parameters: [required, anything], options: BY_REQUEST };
const CUT_RESPONSE = { parameters: [jsonRemoval], options: BY_REQUEST };
const EDIT_RESPONSE = { parameters: [jsonEdit], options: BY_REQUEST };
const REPLACE_RESPONSE = { parameters: [pattern, anything, anything], options: ['includes'] };

/** Every scriptlet, and what it can be given. src/page/scriptlets has one function for each. */
export const SCRIPTLETS = {
    'abort-current-script': {
        aliases: ['acs', 'acis', 'abort-current-inline-script'],
        parameters: [required, pattern, pattern],
    },
    'abort-on-property-read': { aliases: ['aopr'], parameters: [required] },
    'abort-on-property-write': { aliases: ['aopw'], parameters: [required] },
    'abort-on-stack-trace': { aliases: ['aost'], parameters: [required, pattern] },
    'adjust-setInterval': { aliases: ['nano-sib', 'nano-setInterval-booster'], ...ADJUST_TIMER },
    'adjust-setTimeout': { aliases: ['nano-stb', 'nano-setTimeout-booster'], ...ADJUST_TIMER },
    'disable-newtab-links': { parameters: [] },
    'href-sanitizer': {
        aliases: ['urlskip'],
        parameters: [required, shaped(/^(|text|\[[\w-]+\]|((\?\S+|\/\S+\/|-base64|-uricomponent|\+https)( |$))+)$/)],
    },
    'json-edit': { parameters: [jsonRemoval], options: ['matches'] },
    'json-edit-fetch-response': CUT_RESPONSE,
    'json-edit-xhr-response': CUT_RESPONSE,
    'json-prune': { parameters: [required, anything, pattern] },
    'json-prune-fetch-response': PRUNE_RESPONSE,
    'json-prune-xhr-response': PRUNE_RESPONSE,
    noeval: { aliases: ['noeval-silent', 'silent-noeval'], parameters: [] },
    nofab: { aliases: ['fuckadblock.js-3.2.0', 'prevent-fab-3.2.0'], parameters: [] },
    nowebrtc: { parameters: [] },
    'popads-dummy': { aliases: ['set-popads-dummy'], parameters: [] },
    'prevent-addEventListener': {
        aliases: ['aeld', 'addEventListener-defuser', 'prevent-listener'],
        parameters: [pattern, pattern],
        options: ['elements'],
    },
    'prevent-eval-if': { aliases: ['noeval-if'], parameters: [pattern] },
    'prevent-fetch': { aliases: ['no-fetch-if'], parameters: [required, emptyBody, responseType] },
    'prevent-innerHTML': { parameters: [anything, pattern] },
    'prevent-requestAnimationFrame': { aliases: ['norafif', 'no-requestAnimationFrame-if'], parameters: [pattern] },
    'prevent-setInterval': {
        aliases: ['nosiif', 'no-setInterval-if', 'setInterval-defuser', 'sid'],
        parameters: [pattern, delayRange],
    },
    'prevent-setTimeout': {
        aliases: ['nostif', 'no-setTimeout-if', 'setTimeout-defuser', 'std'],
        parameters: [pattern, delayRange],
    },
    'prevent-window-open': {
        aliases: ['nowoif', 'no-window-open-if', 'window.open-defuser'],
        parameters: [pattern, number, shaped(/^(|obj|blank)$/)],
    },
    'prevent-xhr': { aliases: ['no-xhr-if'], parameters: [required, emptyBody] },
    'remove-attr': { aliases: ['ra'], ...STRIP },
    'remove-class': { aliases: ['rc'], ...STRIP },
    'remove-cookie': { aliases: ['cookie-remover'], parameters: [pattern], options: ['when'] },
    'remove-node-text': { aliases: ['rmnt'], parameters: [required, pattern], options: NODE_OPTIONS },
    'set-attr': { parameters: [required, inertAttribute, attributeValue] },
    'set-constant': {
        aliases: ['set', 'override-property-read'],
        parameters: [required, constant],
        options: ['runAt'],
    },
    'set-cookie': SET_COOKIE,
    'set-cookie-reload': SET_COOKIE,
    'set-local-storage-item': SET_ITEM,
    'set-session-storage-item': SET_ITEM,
    'xml-prune': { parameters: [required, anything, pattern] },

    'trusted-click-element': { parameters: [shaped(/^(?!.*>>>)./), shaped(/^$/), number] },
    'trusted-edit-inbound-object': { parameters: [required, position, jsonEdit] },
    'trusted-json-edit': { parameters: [jsonEdit], options: ['matches'] },
    'trusted-json-edit-fetch-response': EDIT_RESPONSE,
    'trusted-json-edit-xhr-response': EDIT_RESPONSE,
    'trusted-override-element-method': { parameters: [required, anything, shaped(/^(|throw)$/)] },
    'trusted-prevent-dom-bypass': { parameters: [required, anything] },
    'trusted-prevent-fetch': { parameters: [required, anything, responseType] },
    'trusted-prevent-xhr': { parameters: [required, anything] },
    'trusted-replace-argument': { parameters: [required, position, anything], options: ['condition'] },
    'trusted-replace-fetch-response': { aliases: ['trusted-rpfr'], ...REPLACE_RESPONSE },
    'trusted-replace-node-text': {
        aliases: ['rpnt', 'trusted-rpnt', 'replace-node-text', 'sed'],
        parameters: [required, pattern, anything],
        options: NODE_OPTIONS,
    },
    'trusted-replace-outbound-text': { parameters: [required, pattern, anything], options: ['condition'] },
    'trusted-replace-xhr-response': REPLACE_RESPONSE,
    'trusted-set-attr': { parameters: [required, required, anything] },
    'trusted-set-constant': { aliases: ['trusted-set'], parameters: [required, anything], options: ['runAt'] },
    'trusted-set-cookie': SET_ANY_COOKIE,
    'trusted-set-cookie-reload': SET_ANY_COOKIE,
    'trusted-set-local-storage-item': SET_ANY_ITEM,
    'trusted-set-session-storage-item': SET_ANY_ITEM,
} satisfies Record<string, Signature>;

export type ScriptletName = keyof typeof SCRIPTLETS;
