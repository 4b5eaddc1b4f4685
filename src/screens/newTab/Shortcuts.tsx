import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Choice, ChoiceSheet, Section, Text, Tile, Touchable } from '../../components';
import type { Shortcut } from '../../core/settings';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { openUrl } from '../../store/pages/thunks';
import { removeShortcut } from '../../store/shortcuts/thunks';
import { openInBackground } from '../../store/tabs/thunks';
import { SPACE } from '../../theme/tokens';
import { SiteIcon } from '../library/SiteIcon';
import { ShortcutDialog } from './ShortcutDialog';

type Overlay = { kind: 'menu'; shortcut: Shortcut } | { kind: 'edit'; shortcut?: Shortcut };

const TILE_SIZE = 52;

/** The user's own tiles, and one to add another. */
export function Shortcuts(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const tiles = useAppSelector(state => state.settings.newTabTiles);
    const [overlay, setOverlay] = useState<Overlay | null>(null);
    const close = (): void => setOverlay(null);

    function choicesFor(shortcut: Shortcut): Choice[] {
        const { url } = shortcut;
        return [
            {
                icon: 'backgroundTab',
                title: t('browser.linkActions.openInBackground'),
                onPress: () => attempt(openInBackground({ url })),
            },
            { icon: 'edit', title: t('common.edit'), onPress: () => setOverlay({ kind: 'edit', shortcut }) },
            {
                icon: 'delete',
                title: t('common.remove'),
                destructive: true,
                onPress: () => attempt(removeShortcut(url)),
            },
        ];
    }

    return (
        <Section
            title={t('customise.sections.shortcuts')}
            action={{ label: t('common.edit'), onPress: () => navigation.navigate('NewTabEditor') }}>
            <View style={styles.grid}>
                {tiles.map(shortcut => (
                    <Touchable
                        key={shortcut.url}
                        role="link"
                        label={shortcut.title}
                        onPress={() => attempt(openUrl(shortcut.url))}
                        onLongPress={() => setOverlay({ kind: 'menu', shortcut })}
                        style={styles.item}>
                        <SiteIcon url={shortcut.url} size={TILE_SIZE} />
                        <Text size="small" numberOfLines={1} style={styles.name}>
                            {shortcut.title}
                        </Text>
                    </Touchable>
                ))}
                <Touchable
                    label={t('customise.shortcut.add')}
                    onPress={() => setOverlay({ kind: 'edit' })}
                    style={styles.item}>
                    <Tile icon="add" tone="accent" size={TILE_SIZE} />
                    <Text size="small">{t('common.add')}</Text>
                </Touchable>
            </View>
            {overlay?.kind === 'menu' && (
                <ChoiceSheet title={overlay.shortcut.title} choices={choicesFor(overlay.shortcut)} onClose={close} />
            )}
            {overlay?.kind === 'edit' && <ShortcutDialog shortcut={overlay.shortcut} onClose={close} />}
        </Section>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.medium },
    item: { width: '25%', alignItems: 'center', gap: 6, paddingHorizontal: SPACE.tight },
    name: { maxWidth: '100%' },
});
