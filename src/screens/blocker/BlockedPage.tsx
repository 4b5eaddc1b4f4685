import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, FullPageMessage, Text } from '../../components';
import { displayOrigin } from '../../core/address/display';
import type { Verdict } from '../../core/filters/network/candidate';
import { useAttempt } from '../../hooks/useStore';
import { continueTo, turnBack } from '../../store/blocker/blockedPage';
import { SPACE } from '../../theme/tokens';
import { useListName } from './useListName';

interface BlockedPageProps {
    url: string;
    verdict: Verdict;
}

/** Stands in for a page that a rule blocks, says which, and lets the user go on all the same. */
export function BlockedPage({ url, verdict }: BlockedPageProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const listName = useListName(verdict.listId);
    return (
        <FullPageMessage
            icon="block"
            tone="warning"
            title={t('browser.failure.blocked.title')}
            hint={t('browser.failure.blocked.hint', { site: displayOrigin(url) })}>
            <Card padded style={styles.rule}>
                <Text size="small" tone="muted">
                    {listName}
                </Text>
                <Text size="small" face="code" numberOfLines={4} selectable>
                    {verdict.rule}
                </Text>
            </Card>
            <Button label={t('browser.failure.blocked.turnBack')} onPress={() => attempt(turnBack())} />
            <Button
                kind="outlined"
                label={t('browser.failure.blocked.goOn')}
                onPress={() => attempt(continueTo(url))}
            />
        </FullPageMessage>
    );
}

const styles = StyleSheet.create({
    rule: { gap: SPACE.tight, marginBottom: SPACE.small },
});
