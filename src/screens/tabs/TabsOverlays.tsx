import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Choice, ChoiceSheet } from '../../components';
import type { Tab, TabGroup } from '../../core/tabs/tab';
import { useAppDispatch, useAppSelector, useAttempt } from '../../hooks/useStore';
import { browserWanted } from '../../store/overlay/slice';
import { createGroup, moveToGroup } from '../../store/tabs/groups';
import { selectActiveTab, selectGroups, selectTab } from '../../store/tabs/selectors';
import { tabGroups } from '../../store/tabs/slice';
import { splitWith } from '../../store/tabs/split';
import { showNewTab } from '../../store/tabs/thunks';
import { closeAll, closeWithUndo, deleteGroup } from '../../store/tabs/undo';
import { GroupDialog } from './GroupDialog';
import { tabName } from './tabName';

export type TabsOverlay =
    | { kind: 'more'; incognito: boolean }
    | { kind: 'tab'; tabId: string }
    | { kind: 'group' | 'editGroup'; group: TabGroup }
    | { kind: 'newGroup'; tabIds: string[] };

interface TabsOverlaysProps {
    overlay: TabsOverlay;
    onChange(overlay: TabsOverlay | null): void;
}

/** Whichever menu or dialog is open over the tab grid. */
export function TabsOverlays({ overlay, onChange }: TabsOverlaysProps): ReactElement | null {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const groups = useAppSelector(selectGroups);
    const active = useAppSelector(selectActiveTab);
    const chosen = useAppSelector(state => selectTab(state, overlay.kind === 'tab' ? overlay.tabId : null));
    const close = (): void => onChange(null);

    function menu(title: string, choices: (Choice | false)[]): ReactElement {
        return <ChoiceSheet title={title} choices={choices.filter(choice => choice !== false)} onClose={close} />;
    }

    function screenMenu(incognito: boolean): ReactElement {
        return menu(t('tabs.title'), [
            !incognito && {
                icon: 'group',
                title: t('tabs.group.add'),
                onPress: () => onChange({ kind: 'newGroup', tabIds: [] }),
            },
            {
                icon: 'close',
                title: t('tabs.closeAll'),
                detail: incognito ? t('tabs.closeAllIncognitoHint') : undefined,
                destructive: true,
                onPress: () => attempt(closeAll(incognito)),
            },
        ]);
    }

    function tabMenu(tab: Tab): ReactElement {
        const { id, incognito, groupId } = tab;
        const otherGroups = incognito ? [] : groups.filter(group => group.id !== groupId);
        const canSplit = active?.incognito === incognito && active.id !== id;
        return menu(tabName(tab, t), [
            ...otherGroups.map((group): Choice => ({
                icon: 'group',
                title: t('tabs.group.moveTo', { name: group.name }),
                onPress: () => dispatch(moveToGroup(id, group.id)),
            })),
            !incognito && {
                icon: 'add',
                title: t('tabs.group.moveToNew'),
                onPress: () => onChange({ kind: 'newGroup', tabIds: [id] }),
            },
            groupId !== null && {
                icon: 'remove',
                title: t('tabs.group.leave'),
                onPress: () => dispatch(moveToGroup(id, null)),
            },
            canSplit && {
                icon: 'split',
                title: t('tabs.split.with'),
                onPress() {
                    dispatch(splitWith(id));
                    dispatch(browserWanted());
                },
            },
            { icon: 'close', title: t('tabs.close'), destructive: true, onPress: () => attempt(closeWithUndo([tab])) },
        ]);
    }

    function groupMenu(group: TabGroup): ReactElement {
        return menu(group.name, [
            { icon: 'edit', title: t('tabs.group.rename'), onPress: () => onChange({ kind: 'editGroup', group }) },
            { icon: 'add', title: t('tabs.group.addTab'), onPress: () => dispatch(showNewTab({ groupId: group.id })) },
            {
                icon: 'remove',
                title: t('tabs.group.dissolve'),
                detail: t('tabs.group.dissolveHint'),
                onPress: () => dispatch(tabGroups.actions.removed([group.id])),
            },
            {
                icon: 'delete',
                title: t('tabs.group.delete'),
                detail: t('tabs.group.deleteHint'),
                destructive: true,
                onPress: () => attempt(deleteGroup(group)),
            },
        ]);
    }

    switch (overlay.kind) {
        case 'more':
            return screenMenu(overlay.incognito);
        case 'tab':
            return chosen ? tabMenu(chosen) : null;
        case 'group':
            return groupMenu(overlay.group);
        case 'editGroup':
            return (
                <GroupDialog
                    group={overlay.group}
                    onSave={look => dispatch(tabGroups.actions.saved([{ ...overlay.group, ...look }]))}
                    onClose={close}
                />
            );
        case 'newGroup':
            return <GroupDialog onSave={look => dispatch(createGroup(look, overlay.tabIds))} onClose={close} />;
    }
}
