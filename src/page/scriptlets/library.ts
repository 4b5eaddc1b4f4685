import type { ScriptletName } from '../../core/filters/scriptlets/catalogue';
import * as aborting from './aborting';
import * as calls from './calls';
import * as constants from './constants';
import * as elements from './elements';
import { editorOf, prunerOf } from './jsonEditors';
import { removeNodeText, replaceNodeText } from './nodeText';
import * as payloads from './payloads';
import { preventFetch, preventXhr, rewriteFetched, rewriteXhr } from './requests';
import type { Scriptlet } from './scriptlet';
import * as storage from './storage';
import { adjustTimer, preventTimer } from './timers';

/** A `trusted-` scriptlet often shares its code with a plain one, and differs only in what it may be given. */
export const LIBRARY: Record<ScriptletName, Scriptlet> = {
    'abort-current-script': aborting.abortCurrentScript,
    'abort-on-property-read': aborting.abortOnRead,
    'abort-on-property-write': aborting.abortOnWrite,
    'abort-on-stack-trace': aborting.abortOnStackTrace,
    'adjust-setInterval': adjustTimer('setInterval'),
    'adjust-setTimeout': adjustTimer('setTimeout'),
    'disable-newtab-links': calls.preventNewTabLinks,
    'href-sanitizer': elements.sanitiseLinks,
    'json-edit': payloads.editParsed,
    'json-edit-fetch-response': payloads.editResponses(rewriteFetched, editorOf),
    'json-edit-xhr-response': payloads.editResponses(rewriteXhr, editorOf),
    'json-prune': payloads.pruneParsed,
    'json-prune-fetch-response': payloads.editResponses(rewriteFetched, prunerOf),
    'json-prune-xhr-response': payloads.editResponses(rewriteXhr, prunerOf),
    noeval: calls.preventEval,
    nofab: constants.fakeDetector,
    nowebrtc: calls.preventPeerConnections,
    'popads-dummy': constants.fakePopAds,
    'prevent-addEventListener': calls.preventListener,
    'prevent-eval-if': calls.preventEval,
    'prevent-fetch': preventFetch,
    'prevent-innerHTML': calls.preventInnerHtml,
    'prevent-requestAnimationFrame': preventTimer('requestAnimationFrame'),
    'prevent-setInterval': preventTimer('setInterval'),
    'prevent-setTimeout': preventTimer('setTimeout'),
    'prevent-window-open': calls.preventWindowOpen,
    'prevent-xhr': preventXhr,
    'remove-attr': elements.removeAttribute,
    'remove-class': elements.removeClass,
    'remove-cookie': storage.removeCookie,
    'remove-node-text': removeNodeText,
    'set-attr': elements.setAttribute,
    'set-constant': constants.setConstant,
    'set-cookie': storage.setCookie,
    'set-cookie-reload': storage.thenReloading(storage.setCookie),
    'set-local-storage-item': storage.setItem('localStorage'),
    'set-session-storage-item': storage.setItem('sessionStorage'),
    'xml-prune': payloads.pruneXml,

    'trusted-click-element': elements.clickElements,
    'trusted-edit-inbound-object': payloads.editArgument,
    'trusted-json-edit': payloads.editParsed,
    'trusted-json-edit-fetch-response': payloads.editResponses(rewriteFetched, editorOf),
    'trusted-json-edit-xhr-response': payloads.editResponses(rewriteXhr, editorOf),
    'trusted-override-element-method': calls.overrideElementMethod,
    'trusted-prevent-dom-bypass': calls.preventFrameBypass,
    'trusted-prevent-fetch': preventFetch,
    'trusted-prevent-xhr': preventXhr,
    'trusted-replace-argument': calls.replaceArgument,
    'trusted-replace-fetch-response': payloads.replaceInResponses(rewriteFetched),
    'trusted-replace-node-text': replaceNodeText,
    'trusted-replace-outbound-text': calls.replaceResult,
    'trusted-replace-xhr-response': payloads.replaceInResponses(rewriteXhr),
    'trusted-set-attr': elements.setAttribute,
    'trusted-set-constant': constants.setConstant,
    'trusted-set-cookie': storage.setAnyCookie,
    'trusted-set-cookie-reload': storage.thenReloading(storage.setAnyCookie),
    'trusted-set-local-storage-item': storage.setItem('localStorage'),
    'trusted-set-session-storage-item': storage.setItem('sessionStorage'),
};
