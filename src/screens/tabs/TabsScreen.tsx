import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyCard, IconButton, Screen, Segments } from '../../components';
import type { TabGroup } from '../../core/tabs/tab';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectGroups, selectIsIncognito, selectTabsOfKind } from '../../store/tabs/selectors';
import { showNewTab } from '../../store/tabs/thunks';
import { IncognitoLook } from './IncognitoLook';
import { TabGrid } from './TabGrid';
import { type TabsOverlay, TabsOverlays } from './TabsOverlays';

const KINDS = ['normal', 'incognito'] as const;
const NO_GROUPS: TabGroup[] = [];

/** Every open tab of one kind, normal or incognito. */
export function TabsScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [incognito, setIncognito] = useState(useAppSelector(selectIsIncognito));
    const [overlay, setOverlay] = useState<TabsOverlay | null>(null);
    const tabs = useAppSelector(state => selectTabsOfKind(state, incognito));
    const groups = useAppSelector(state => (incognito ? NO_GROUPS : selectGroups(state)));
    const kind = incognito ? 'incognito' : 'normal';
    const isEmpty = tabs.length + groups.length === 0;
    const newTab = { label: t(`tabs.add.${kind}`), onPress: () => dispatch(showNewTab({ incognito })) };

    const actions = (
        <>
            <IconButton
                icon="more"
                label={t('common.more')}
                disabled={isEmpty}
                onPress={() => setOverlay({ kind: 'more', incognito })}
            />
            <IconButton kind="filled" icon="add" {...newTab} />
        </>
    );
    const subtitle =
        groups.length > 0
            ? t('tabs.openInGroups', { open: tabs.length, count: groups.length })
            : t('tabs.open', { count: tabs.length });
    return (
        <IncognitoLook isOn={incognito}>
            <Screen title={t(`tabs.kinds.${kind}`)} subtitle={subtitle} actions={actions} scrolls={isEmpty}>
                <Segments
                    label={t('tabs.kind')}
                    options={KINDS}
                    value={kind}
                    labelOf={option => t(`tabs.kinds.${option}`)}
                    onChange={option => setIncognito(option === 'incognito')}
                />
                {isEmpty ? (
                    <EmptyCard
                        icon={incognito ? 'incognito' : 'group'}
                        title={t(`tabs.empty.${kind}.title`)}
                        hint={t(`tabs.empty.${kind}.hint`)}>
                        <Button icon="add" {...newTab} />
                    </EmptyCard>
                ) : (
                    <TabGrid key={kind} tabs={tabs} groups={groups} onOpen={setOverlay} />
                )}
            </Screen>
            {overlay && <TabsOverlays key={overlay.kind} overlay={overlay} onChange={setOverlay} />}
        </IncognitoLook>
    );
}
