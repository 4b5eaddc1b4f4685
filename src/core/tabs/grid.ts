import type { Tab, TabGroup } from './tab';

/** One line of the tab grid. A null group holds the tabs that have none. */
export type GridLine = { key: string; group: TabGroup | null } & (
    { kind: 'heading'; count: number } | { kind: 'cards'; tabs: Tab[] } | { kind: 'vacancy' }
);

function cardLines(group: TabGroup | null, tabs: Tab[], columns: number): GridLine[] {
    return Array.from({ length: Math.ceil(tabs.length / columns) }, (_, i) => ({
        kind: 'cards',
        key: `cards ${group?.id} ${i}`,
        group,
        tabs: tabs.slice(i * columns, (i + 1) * columns),
    }));
}

/** Each group under its heading, then the other tabs, which need a heading only below a group. */
export function gridLines(tabs: Tab[], groups: TabGroup[], columns: number): GridLine[] {
    const members = new Map<string | null, Tab[]>(groups.map(group => [group.id, []]));
    const others: Tab[] = [];
    tabs.forEach(tab => (members.get(tab.groupId) ?? others).push(tab));
    if (groups.length === 0) {
        return cardLines(null, others, columns);
    }
    return [...groups, ...(others.length > 0 ? [null] : [])].flatMap((group): GridLine[] => {
        const own = members.get(group?.id ?? null) ?? others;
        const heading = { kind: 'heading', key: `heading ${group?.id}`, group, count: own.length } as const;
        return own.length > 0
            ? [heading, ...cardLines(group, own, columns)]
            : [heading, { kind: 'vacancy', key: `vacancy ${group?.id}`, group }];
    });
}
