import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text } from '../../../components';
import { useAppSelector } from '../../../hooks/useStore';
import { selectPage } from '../../../store/pages/selectors';
import { SPACE } from '../../../theme/tokens';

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
    return (
        <View style={styles.row}>
            <Tally label={t('blocker.report.blocked')} count={blocked} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACE.small },
    tally: { flex: 1, paddingHorizontal: 12, paddingVertical: SPACE.small },
});
