import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, Row, Rows, Screen, Section, Switch } from '../../components';
import { useSetting } from '../../hooks/useSetting';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { selectAllowedSites } from '../../store/blocker/selectors';
import { updateLists } from '../../store/blocker/thunks';
import { BlockingStatus } from './BlockingStatus';
import { AddListDialog } from './lists/AddListDialog';
import { ListRow } from './lists/ListRow';

function OwnRulesSection(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { rules, ruleCount } = useAppSelector(state => state.blocker.customRules);
    const allowed = useAppSelector(selectAllowedSites);
    const errors = rules.filter(rule => !rule.valid).length;
    return (
        <Section title={t('blocker.yourRules')}>
            <Rows>
                <Row
                    icon="edit"
                    title={t('blocker.custom.title')}
                    detail={t('blocker.rules', { count: ruleCount })}
                    trailing={
                        errors > 0 ? (
                            <Badge tone="danger" text={t('blocker.custom.errors', { count: errors })} />
                        ) : undefined
                    }
                    onPress={() => navigation.navigate('CustomRules')}
                />
                <Row
                    icon="shieldOff"
                    title={t('blocker.allowed.title')}
                    detail={t('blocker.allowed.count', { count: allowed.length })}
                    onPress={() => navigation.navigate('AllowedSites')}
                />
                <Row
                    icon="test"
                    title={t('blocker.test.title')}
                    detail={t('blocker.test.subtitle')}
                    onPress={() => navigation.navigate('AddressTest')}
                />
            </Rows>
        </Section>
    );
}

/** The blocker's switch, its filter lists and the user's own rules. */
export function BlockerScreen(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const lists = useAppSelector(state => state.blocker.lists);
    const [isOn, setOn] = useSetting('blockingEnabled');
    const [isAdding, setAdding] = useState(false);
    return (
        <Screen
            title={t('blocker.title')}
            subtitle={t('blocker.subtitle')}
            actions={
                <>
                    <IconButton icon="update" label={t('blocker.updateNow')} onPress={() => attempt(updateLists())} />
                    <IconButton icon="add" kind="filled" label={t('blocker.addList')} onPress={() => setAdding(true)} />
                </>
            }>
            <BlockingStatus trailing={<Switch label={t('blocker.globalSwitch')} value={isOn} onChange={setOn} />} />
            <Section
                title={t('blocker.lists', { count: lists.length })}
                action={{ label: t('blocker.catalogue.title'), onPress: () => navigation.navigate('ListCatalogue') }}>
                <Rows>
                    {lists.map(list => (
                        <ListRow
                            key={list.id}
                            list={list}
                            onPress={() => navigation.navigate('FilterList', { id: list.id })}
                        />
                    ))}
                </Rows>
            </Section>
            <OwnRulesSection />
            {isAdding && <AddListDialog onClose={() => setAdding(false)} />}
        </Screen>
    );
}
