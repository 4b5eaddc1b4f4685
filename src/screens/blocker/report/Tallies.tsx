import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components';
import type { FiredRule } from '../../../core/filters/cosmetic/protocol';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsLoading, selectPage } from '../../../store/pages/selectors';
import { SPACE } from '../../../theme/tokens';

/** The page is asked at once, and again whenever it has loaded. Null until it answers. */
function useFiredRules(): FiredRule[] | null {
    const { cosmetics } = useEnvironment().runtime;
    const tabId = useAppSelector(state => state.tabs.activeId ?? '');
    const isLoading = useAppSelector(selectIsLoading);
    const [fired, setFired] = useState<FiredRule[] | null>(null);
    useEffect(() => {
        let isLatest = true;
        void cosmetics.firedOn(tabId).then(rules => isLatest && setFired(rules));
        return () => {
            isLatest = false;
        };
    }, [cosmetics, tabId, isLoading]);
    return fired;
}

function Tally({ label, count }: { label: string; count: number | undefined }): ReactElement {
    return (
        <Card accessible role="group" aria-label={`${label}: ${count ?? ''}`} style={styles.tally}>
            <Text size="title" weight="bold" face="digits">
                {count ?? '–'}
            </Text>
            <Text size="small" tone="muted">
                {label}
            </Text>
        </Card>
    );
}

/** How many requests were blocked on the page in view, elements hidden, and scriptlets run. */
export function Tallies(): ReactElement {
    const { t } = useTranslation();
    const blocked = useAppSelector(state => selectPage(state).blockedCount);
    const fired = useFiredRules();
    const hidden = fired?.reduce((sum, { kind, count }) => sum + (kind === 'element' ? count : 0), 0);
    const scripts = fired?.filter(({ kind }) => kind === 'scriptlet').length;
    return (
        <View style={styles.row}>
            <Tally label={t('blocker.report.blocked')} count={blocked} />
            <Tally label={t('blocker.report.hidden')} count={hidden} />
            <Tally label={t('blocker.report.scripts')} count={scripts} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.small },
    tally: { flex: 1, paddingHorizontal: 12, paddingVertical: SPACE.small },
});
