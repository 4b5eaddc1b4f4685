import type { TFunction } from 'i18next';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Sheet, SheetHeading, Text } from '../../../components';
import { hostOf } from '../../../core/address/url';
import type { Draft, Userscript } from '../../../core/userscripts/script';
import { isNewer } from '../../../core/userscripts/version';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useAppDispatch, useAttempt } from '../../../hooks/useStore';
import { install, orRefusal } from '../../../store/userscripts/thunks';
import { SPACE } from '../../../theme/tokens';
import { versionInWords } from '../wording';
import { FirstVersion, NextVersion, SkippedLines } from './ReviewBody';

interface ReviewSheetProps {
    draft: Draft;
    onClose(): void;
}

function byline({ header: { version, author }, installUrl }: Draft, before: Draft | undefined, t: TFunction): string {
    const isChange = before?.header.version && version && before.header.version !== version;
    const parts = [
        isChange
            ? t('userscripts.review.versions', { before: before.header.version, after: version })
            : versionInWords(version, t),
        installUrl && t('userscripts.review.from', { host: hostOf(installUrl) }),
        author && t('userscripts.review.by', { author }),
    ];
    return parts.filter(Boolean).join(' · ');
}

function verbFor(draft: Draft, replaced: Userscript | undefined): 'install' | 'confirm' | 'update' | 'replace' {
    if (!replaced?.confirmed) {
        return replaced ? 'confirm' : 'install';
    }
    return isNewer(draft.header.version, replaced.header.version) ? 'update' : 'replace';
}

/** Asks whether code may run: a new script, an update, an older version, or what another device sent. */
export function ReviewSheet({ draft, onClose }: ReviewSheetProps): ReactElement {
    const { t } = useTranslation();
    const { installed } = useEnvironment().runtime.userscripts;
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const [replaced] = useState(() => installed.replacedBy(draft));
    const [lastConfirmed, setLastConfirmed] = useState<Draft | undefined>(replaced?.confirmed ? replaced : undefined);
    const [refusal, setRefusal] = useState<string | null>(null);

    useEffect(() => {
        if (replaced && !replaced.confirmed) {
            void attempt(() => installed.keptDraft(replaced, 'previous').then(setLastConfirmed));
        }
    }, [attempt, installed, replaced]);

    async function confirm(): Promise<void> {
        const outcome = await dispatch(orRefusal(install(draft)));
        setRefusal(typeof outcome === 'string' ? outcome : null);
        if (outcome === true) {
            onClose();
        }
    }

    return (
        <Sheet label={t('userscripts.review.label')} onClose={onClose}>
            <SheetHeading icon="code" title={draft.header.name} detail={byline(draft, lastConfirmed, t)} />
            {draft.header.description !== '' && <Text numberOfLines={4}>{draft.header.description}</Text>}
            <SkippedLines draft={draft} />
            {lastConfirmed ? <NextVersion draft={draft} before={lastConfirmed} /> : <FirstVersion draft={draft} />}
            {refusal !== null && (
                <Text tone="danger" role="alert">
                    {refusal}
                </Text>
            )}
            <View style={styles.row}>
                <Button kind="outlined" label={t('common.cancel')} onPress={onClose} style={styles.fill} />
                <Button
                    label={t(`userscripts.review.${verbFor(draft, replaced)}`)}
                    onPress={confirm}
                    style={styles.fill}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small },
    fill: { flex: 1 },
});
