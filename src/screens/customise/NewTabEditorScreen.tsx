import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Screen, Section } from '../../components';
import { displayOrigin } from '../../core/address/display';
import type { Shortcut } from '../../core/settings';
import { useSetting } from '../../hooks/useSetting';
import { useAttempt } from '../../hooks/useStore';
import { removeShortcut } from '../../store/shortcuts/thunks';
import { SiteIcon } from '../library/SiteIcon';
import { SECTION_RULES, SECTIONS } from '../newTab/sections';
import { ShortcutDialog } from '../newTab/ShortcutDialog';
import { LayoutEditor } from './LayoutEditor';
import { OrderedRows } from './OrderedRows';

/** The editor of the new tab page's shortcuts and sections. */
export function NewTabEditorScreen(): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const [tiles, setTiles] = useSetting('newTabTiles');
    const [dialog, setDialog] = useState<{ shortcut?: Shortcut } | null>(null);
    const byUrl = Object.fromEntries(tiles.map(tile => [tile.url, tile]));
    return (
        <Screen
            title={t('customise.newTab.title')}
            subtitle={t('customise.subtitle')}
            actions={
                <IconButton
                    kind="filled"
                    icon="add"
                    label={t('customise.shortcut.add')}
                    onPress={() => setDialog({})}
                />
            }>
            <Section title={t('customise.sections.shortcuts')}>
                <OrderedRows
                    ids={Object.keys(byUrl)}
                    emptyHint={t('customise.shortcut.none')}
                    describe={url => ({
                        title: byUrl[url].title,
                        detail: displayOrigin(url),
                        leading: <SiteIcon url={url} />,
                    })}
                    onChange={urls => setTiles(urls.map(url => byUrl[url]))}
                    onRemove={url => attempt(removeShortcut(url))}
                    onEdit={url => setDialog({ shortcut: byUrl[url] })}
                />
            </Section>
            <LayoutEditor
                setting="newTabSections"
                title={t('customise.newTab.sections')}
                rules={SECTION_RULES}
                describe={id => ({ icon: SECTIONS[id].icon, title: t(`customise.sections.${id}`) })}
            />
            {dialog && <ShortcutDialog {...dialog} onClose={() => setDialog(null)} />}
        </Screen>
    );
}
