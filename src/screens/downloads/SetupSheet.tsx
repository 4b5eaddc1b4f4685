import { useNavigation } from '@react-navigation/native';
import prettyBytes from 'pretty-bytes';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmDialog, Field, Footnote, Row, Rows, Sheet, SheetHeading, Text } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { isMadeByPage } from '../../core/downloads/download';
import { cleanFileName, fileNameFrom } from '../../core/downloads/fileName';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import type { Offer } from '../../runtime/downloads/offers';
import { acceptOffer, openWhenDone } from '../../store/downloads/thunks';
import { failureText } from '../../store/downloads/wording';
import { SPACE } from '../../theme/tokens';
import { ConnectionsRow } from './ConnectionsRow';
import { FolderSheet } from './FolderSheet';
import { kindIcon } from './kindIcon';
import { useClearedNotice } from './useClearedNotice';

interface SetupSheetProps {
    offer: Offer;
}

/** Asks whether to download a file, under which name, to where and over how many connections. */
export function SetupSheet({ offer }: SetupSheetProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { downloadOffers: offers, settings } = useEnvironment().runtime;
    const attempt = useAttempt();
    const { id, tabId, request, clues, totalBytes, lackOfSpace } = offer;
    const count = useAppSelector(({ downloads }) => downloads.offers.filter(other => other.tabId === tabId).length);
    // Until the user types, the name follows what the server says.
    const [typedName, setTypedName] = useState<string>();
    const [folder, setFolder] = useState(settings.value.downloadFolder);
    const [connections, setConnections] = useState(settings.value.downloadConnections);
    const [instead, setInstead] = useState<'folder' | 'discard' | null>(null);
    const name = typedName ?? fileNameFrom(clues);
    const hasName = cleanFileName(name) !== '';
    const comeBack = (): void => setInstead(null);
    const decline = (): void => offers.decline(offer);

    useClearedNotice();
    useEffect(() => {
        const examining = new AbortController();
        void attempt(() => offers.examine(id, examining.signal));
        return () => examining.abort();
    }, [attempt, offers, id]);

    function accept(thenOpen: boolean): Promise<boolean> {
        const choices = { name: typedName, folderUri: folder?.uri ?? '', connections };
        const view = tabId === null ? null : () => navigation.navigate('Downloads');
        return attempt(async dispatch => {
            const downloadId = await dispatch(acceptOffer(offer, choices, view));
            if (thenOpen) {
                void attempt(openWhenDone(downloadId));
            }
        });
    }

    if (instead === 'folder') {
        return <FolderSheet folder={folder} onChange={setFolder} onClose={comeBack} />;
    }
    if (instead === 'discard') {
        return (
            <ConfirmDialog
                title={t('downloads.discardQuestion')}
                confirmLabel={t('common.discard')}
                onConfirm={decline}
                onClose={comeBack}
            />
        );
    }
    const size = totalBytes === null ? t('downloads.unknownSize') : prettyBytes(totalBytes);
    return (
        <Sheet label={t('downloads.setup')} onClose={typedName ? () => setInstead('discard') : decline}>
            <SheetHeading
                icon={kindIcon(name)}
                title={count > 1 ? t('downloads.setupOfMany', { count }) : t('downloads.setup')}
                detail={`${size} · ${displayOrigin(clues.url)}`}
                // Enough for the longest host, as its end says whose file this is.
                lines={8}
            />
            <Field
                label={t('downloads.fileName')}
                autoCapitalize="none"
                autoCorrect={false}
                spellCheck={false}
                returnKeyType="done"
                value={name}
                error={hasName ? null : t('downloads.noName')}
                onChangeText={setTypedName}
            />
            <Rows>
                <Row
                    icon="folder"
                    title={t('downloads.folder')}
                    detail={folder?.name ?? t('downloads.publicFolder')}
                    onPress={() => setInstead('folder')}
                />
                {!isMadeByPage(request.url) && (
                    <ConnectionsRow value={connections} hasRanges={offer.hasRanges} onChange={setConnections} />
                )}
            </Rows>
            {lackOfSpace && (
                <Text size="small" tone="danger" role="alert">
                    {failureText(lackOfSpace, t)}
                </Text>
            )}
            {request.incognito && <Footnote>{t('downloads.incognitoHint')}</Footnote>}
            <View style={styles.buttons}>
                <Button
                    kind="outlined"
                    label={t(count > 1 ? 'downloads.cancelAll' : 'common.cancel')}
                    style={styles.button}
                    onPress={decline}
                />
                {/\.pdf$/i.test(name) && (
                    <Button
                        kind="outlined"
                        label={t('common.open')}
                        style={styles.button}
                        onPress={() => accept(true)}
                    />
                )}
                <Button
                    label={t('downloads.start')}
                    disabled={!hasName}
                    style={styles.button}
                    onPress={() => accept(false)}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: SPACE.small, flexWrap: 'wrap', marginTop: SPACE.tight },
    button: { flexGrow: 1 },
});
