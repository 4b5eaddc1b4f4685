/** Each function that a script can be granted, and the power that the user is told it stands for. */
const POWERS = {
    getValue: 'values',
    getValues: 'values',
    setValue: 'values',
    setValues: 'values',
    deleteValue: 'values',
    deleteValues: 'values',
    listValues: 'values',
    addValueChangeListener: 'values',
    removeValueChangeListener: 'values',
    xmlhttpRequest: 'requests',
    cookie: 'cookies',
    download: 'downloads',
    notification: 'notifications',
    setClipboard: 'clipboard',
    registerMenuCommand: 'commands',
    unregisterMenuCommand: 'commands',
    openInTab: 'openTabs',
    'window.close': 'closeTab',
    'window.focus': 'focusTab',
    getTab: 'tabNotes',
    getTabs: 'tabNotes',
    saveTab: 'tabNotes',
    // These do nothing that any script in a page could not.
    addStyle: null,
    addElement: null,
    getResourceText: null,
    getResourceURL: null,
    log: null,
    'window.onurlchange': null,
} as const;

export type Grant = keyof typeof POWERS;
export type Power = NonNullable<(typeof POWERS)[Grant]>;

const BY_LOWER_CASE = new Map(Object.keys(POWERS).map(grant => [grant.toLowerCase(), grant as Grant]));

/** Either spelling of a function grants both. `none` wins over whatever stands beside it. */
export function grantsOf(lines: string[]): Grant[] {
    const known = lines.flatMap(line => BY_LOWER_CASE.get(line.replace(/^GM[._]/, '').toLowerCase()) ?? []);
    return lines.includes('none') ? [] : Array.from(new Set(known));
}

export function powersOf(lines: string[]): Power[] {
    return Array.from(new Set(grantsOf(lines).flatMap(grant => POWERS[grant] ?? [])));
}
