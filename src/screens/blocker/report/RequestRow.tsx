import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Text, Touchable } from '../../../components';
import { type Reach, reversal } from '../../../core/blocker/quickRules';
import type { JudgedRequest } from '../../../core/blocker/report';
import { changeRules } from '../../../store/blocker/thunks';
import { SPACE } from '../../../theme/tokens';
import { useListName } from '../useListName';
import { useRuleConsent } from './useRuleConsent';

interface RequestRowProps {
    name: string;
    /** They share one verdict. */
    requests: JudgedRequest[];
    reach: Reach;
    count?: number;
}

/** A host or an address, the rule that decided it, and a button that reverses the verdict on this site. */
export function RequestRow({ name, requests, reach, count }: RequestRowProps): ReactElement {
    const { t } = useTranslation();
    const [{ verdict }] = requests;
    const listName = useListName(verdict?.listId);
    const [save, question] = useRuleConsent();
    const step = verdict?.blocked ? 'allow' : 'block';

    function reverse(): void {
        save(dispatch => dispatch(changeRules(reversal(requests, reach), t(`blocker.report.${step}.done`))));
    }

    return (
        <View style={styles.row}>
            <View style={styles.texts}>
                <Text weight="medium" size={reach === 'host' ? 'body' : 'small'} numberOfLines={2}>
                    {name}
                </Text>
                {verdict && (
                    <View style={styles.cause}>
                        <Text size="caption" tone="muted" face="code" numberOfLines={2} style={styles.shrink}>
                            {verdict.rule}
                        </Text>
                        <Text size="small" tone="muted" numberOfLines={1} style={styles.shrink}>
                            {listName}
                        </Text>
                    </View>
                )}
            </View>
            {count !== undefined && <Badge text={String(count)} tone={verdict?.blocked ? 'danger' : 'muted'} />}
            <Touchable label={t(`blocker.report.${step}.label`, { name })} onPress={reverse} style={styles.button}>
                <Text size="small" weight="medium" tone="accent">
                    {t(`blocker.report.${step}.button`)}
                </Text>
            </Touchable>
            {question}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingStart: SPACE.medium },
    texts: { flex: 1, gap: 1, paddingVertical: SPACE.small, paddingEnd: SPACE.small },
    cause: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
    shrink: { flexShrink: 1 },
    button: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACE.medium },
});
