import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, IconButton, Text, Touchable } from '../../components';
import { DeviceContext } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useProvided } from '../../context/useProvided';
import type { Tab } from '../../core/tabs/tab';
import { useAppDispatch, useAppSelector, useAttempt } from '../../hooks/useStore';
import { showTab } from '../../store/tabs/thunks';
import { closeWithUndo } from '../../store/tabs/undo';
import { RADIUS, TOUCH_SIZE } from '../../theme/tokens';
import { SiteIcon } from '../library/SiteIcon';
import { Draggable, LIFT_AFTER_MS } from './drag/Draggable';
import { tabName } from './tabName';
import { Thumbnail } from './Thumbnail';

interface TabCardProps {
    tab: Tab;
    onOptions(): void;
}

/** A tab's icon and title, on one line. */
export function TabLabel({ tab }: Pick<TabCardProps, 'tab'>): ReactElement {
    const { t } = useTranslation();
    return (
        <View style={styles.label}>
            <SiteIcon url={tab.url} size={22} />
            <Text size="small" weight="medium" numberOfLines={1} style={styles.title}>
                {tabName(tab, t)}
            </Text>
        </View>
    );
}

/** One tab of the grid. */
export function TabCard({ tab, onOptions }: TabCardProps): ReactElement {
    const { t } = useTranslation();
    const { accent } = useTheme();
    const device = useProvided(DeviceContext);
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const isActive = useAppSelector(state => state.tabs.activeId === tab.id);
    const name = tabName(tab, t);
    return (
        <View>
            <Draggable tab={tab} onHold={onOptions}>
                <Touchable
                    role="radio"
                    label={name}
                    aria-checked={isActive}
                    onPress={() => dispatch(showTab(tab.id))}
                    // A press that has become long does not end as a tap, so a card that is lifted does not open.
                    delayLongPress={LIFT_AFTER_MS - 80}
                    onLongPress={() => device.tick()}>
                    <Card>
                        <View style={styles.head}>
                            <TabLabel tab={tab} />
                        </View>
                        <Thumbnail tab={tab} />
                    </Card>
                    {isActive && <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: accent }]} />}
                </Touchable>
            </Draggable>
            <IconButton
                kind="plain"
                icon="close"
                tone="muted"
                size={16}
                label={t('tabs.closeNamed', { name })}
                onPress={() => attempt(closeWithUndo([tab]))}
                style={styles.close}
            />
            <Touchable label={t('tabs.optionsFor', { name })} onPress={onOptions} style={styles.options}>
                <Card style={styles.dots}>
                    <Icon name="more" size={16} tone="muted" />
                </Card>
            </Touchable>
        </View>
    );
}

const styles = StyleSheet.create({
    head: { paddingEnd: 26 },
    label: { minHeight: TOUCH_SIZE - 2, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 9 },
    title: { flex: 1 },
    ring: { borderWidth: 2, borderRadius: RADIUS.card },
    close: { position: 'absolute', top: 0, end: 0 },
    options: { position: 'absolute', bottom: 0, end: 0, alignItems: 'center', justifyContent: 'center' },
    dots: { padding: 4, borderRadius: RADIUS.control },
});
