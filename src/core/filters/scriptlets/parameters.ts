import { isTextPattern } from '../cosmetic/textPattern';
import { parseJsonEdit } from './jsonPath';

/** Whether a scriptlet understands an argument. One that the rule leaves out is empty. */
export type Parameter = (argument: string) => boolean;

export function shaped(shape: RegExp): Parameter {
    return argument => shape.test(argument);
}

export const anything: Parameter = () => true;
export const required: Parameter = argument => argument !== '';
export const pattern: Parameter = argument => isTextPattern(argument[0] === '!' ? argument.slice(1) : argument);
export const number = shaped(/^\d*(\.\d*)?$/);
export const position = shaped(/^-?\d+$/);
export const delayRange = shaped(/^!?\d*(-\d*)?$/);
export const cookiePath = shaped(/^(|\/|none)$/);
export const jsonEdit: Parameter = argument => parseJsonEdit(argument) !== null;

// What any list may use. None of these lets it put text of its own into a page.

export const jsonRemoval: Parameter = argument => parseJsonEdit(argument)?.change.type === 'remove';
export const inertAttribute = shaped(/^(?!on|srcdoc$)[\w:-]+$/i);
export const attributeValue = shaped(/^(|true|false|\d{1,5}|\[[\w-]+\])$/);
export const emptyBody = shaped(/^(|true|empty(Obj|Arr|Str)|length:\d+(-\d+)?)$/);
export const responseType = shaped(/^(|basic|cors|opaque|\{\s*"type":\s*"(basic|cors|opaque)"\s*\})$/);

export const constant = shaped(
    new RegExp(
        "^(|''|undefined|null|true|false|yes|no|-?\\d{1,5}|\\{\\}|\\[\\]|empty(Obj|Arr|Str)|" +
            '(noop|noopCallback|true|false|throw)Func|noopPromise(Resolve|Reject))$',
    ),
);

const ANSWERS =
    '(not)?accept(ed)?|reject(ed)?|(dis)?allow(ed)?|den(y|ied)|declined?|(dis)?approved|(dis)?agreed?|granted|' +
    'refused?|dismiss(ed)?|(un)?checked|closed?|(en|dis)abled?|(non)?essential|necessary|required|mandatory|' +
    'functional|forbidden|forever|hide|hidden|done|all|none|ok|on|off|true|false|yes|no|[tfyn]|-?\\d{1,15}';

export const cookieValue = shaped(new RegExp(`^("?)(|${ANSWERS})\\1$`, 'i'));
export const storedValue = shaped(
    new RegExp(`^(("?)(|${ANSWERS})\\2|undefined|null|\\{\\}|\\[\\]|empty(Obj|Arr)|\\$remove\\$)$`, 'i'),
);
