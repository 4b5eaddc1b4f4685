import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChoiceSheet, Field, Row, Rows, Screen, Section, Text } from '../../../components';
import { typedAddress } from '../../../core/address/input';
import { originOf } from '../../../core/address/url';
import type { JudgedRequest } from '../../../core/blocker/report';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useListName } from '../useListName';

const TYPES = [
    'script',
    'image',
    'subdocument',
    'xmlhttprequest',
    'stylesheet',
    'media',
    'font',
    'websocket',
    'popup',
    'document',
] as const;

/** No rule names this site, and every address is a third party to it. */
const SOME_PAGE = 'https://site.invalid/';

function requestUrlOf(text: string): string | null {
    const isSocket = /^\s*wss?:/i.test(text);
    return isSocket ? (typedAddress(text.replace(/ws/i, 'http'))?.replace('http', 'ws') ?? null) : typedAddress(text);
}

function Outcome({ url, frameUrl, type }: Omit<JudgedRequest, 'verdict'>): ReactElement {
    const { t } = useTranslation();
    const { blocker } = useEnvironment().runtime;
    const verdict = blocker.engine.value.match(url, frameUrl, type);
    const listName = useListName(verdict?.listId);
    const isOn = blocker.isOnFor(originOf(frameUrl), false);
    const isBlocked = isOn && verdict?.blocked;
    const byRules = verdict === null ? 'noRule' : verdict.blocked ? 'byRule' : 'byException';
    return (
        <Rows>
            <Row
                icon={isBlocked ? 'block' : 'check'}
                iconTone={isBlocked ? 'danger' : 'success'}
                title={t(isBlocked ? 'blocker.report.blocked' : 'blocker.report.allowed')}
                detail={t(`blocker.test.reasons.${isOn ? byRules : 'switchedOff'}`)}
            />
            {verdict && <Row icon="list" title={verdict.rule} detail={listName} lines={6} />}
        </Rows>
    );
}

/** Says whether a request would be blocked, and by which rule. Nothing is fetched. */
export function AddressTestScreen(): ReactElement {
    const { t } = useTranslation();
    const [address, setAddress] = useState('');
    const [page, setPage] = useState('');
    const [type, setType] = useState<(typeof TYPES)[number]>('script');
    const [isChoosing, setChoosing] = useState(false);
    const url = requestUrlOf(address);
    const pageUrl = page.trim() === '' ? SOME_PAGE : typedAddress(page);
    return (
        <Screen title={t('blocker.test.title')} subtitle={t('blocker.test.subtitle')}>
            <Field
                label={t('blocker.test.address')}
                placeholder={t('blocker.test.addressExample')}
                content="address"
                value={address}
                error={url === null && address.trim() !== '' ? t('common.notAnAddress') : null}
                onChangeText={setAddress}
            />
            <Field
                label={t('blocker.test.page')}
                placeholder={t('blocker.test.anyPage')}
                content="address"
                value={page}
                error={pageUrl === null ? t('common.notAnAddress') : null}
                onChangeText={setPage}
            />
            <Card>
                <Row
                    title={t('blocker.test.type')}
                    detail={t(`blocker.types.${type}`)}
                    onPress={() => setChoosing(true)}
                />
            </Card>
            <Section title={t('blocker.test.result')}>
                {url !== null && pageUrl !== null ? (
                    <Outcome url={url} frameUrl={type === 'document' ? url : pageUrl} type={type} />
                ) : (
                    <Card padded>
                        <Text tone="muted">{t('blocker.test.hint')}</Text>
                    </Card>
                )}
            </Section>
            {isChoosing && (
                <ChoiceSheet
                    title={t('blocker.test.type')}
                    choices={TYPES.map(each => ({
                        title: t(`blocker.types.${each}`),
                        checked: each === type,
                        onPress: () => setType(each),
                    }))}
                    onClose={() => setChoosing(false)}
                />
            )}
        </Screen>
    );
}
