import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, Rows, Text } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { isWebUrl, parseUrl } from '../../core/address/url';
import { useAppDispatch, useAppSelector, useAttempt } from '../../hooks/useStore';
import { copyText } from '../../store/notice/thunks';
import { browserWanted } from '../../store/overlay/slice';
import { selectIsIncognito } from '../../store/tabs/selectors';
import { openTab } from '../../store/tabs/thunks';
import { SPACE } from '../../theme/tokens';

interface ScanResultProps {
    text: string;
    onAgain(): void;
}

/** What a code says. Only a web link can be opened, and it is headed by the site that it really leads to. */
export function ScanResult({ text, onAgain }: ScanResultProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const incognito = useAppSelector(selectIsIncognito);
    const url = isWebUrl(text.trim()) ? parseUrl(text.trim())?.href : undefined;

    function open(): void {
        dispatch(openTab({ url, incognito }));
        dispatch(browserWanted());
    }

    return (
        <>
            <Rows>
                {url ? (
                    <Row
                        icon="globe"
                        iconTone="accent"
                        title={displayOrigin(url)}
                        detail={t('scanner.link')}
                        lines={9}
                    />
                ) : (
                    <Row icon="file" title={t('scanner.text')} detail={t('scanner.notALink')} />
                )}
                <Text selectable role="alert" face="code" size="small" style={styles.text}>
                    {text}
                </Text>
            </Rows>
            {url && <Button icon="external" label={t('common.open')} onPress={open} />}
            <Button
                icon="copy"
                kind={url ? 'outlined' : 'filled'}
                label={t('common.copy')}
                onPress={() => attempt(copyText(text))}
            />
            <Button kind="plain" label={t('scanner.again')} onPress={onAgain} />
        </>
    );
}

const styles = StyleSheet.create({
    text: { padding: SPACE.medium },
});
