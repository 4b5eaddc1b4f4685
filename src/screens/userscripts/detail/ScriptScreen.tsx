import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, LongList, Row, Rows, Screen, Section } from '../../../components';
import { hostOf } from '../../../core/address/url';
import { powersOf } from '../../../core/userscripts/grants';
import { reachOf } from '../../../core/userscripts/reach';
import { useAppSelector } from '../../../hooks/useStore';
import { selectScript } from '../../../store/userscripts/selectors';
import type { Routes } from '../../routes';
import { ReachRows } from '../ReachRows';
import { versionInWords } from '../wording';
import { HostSections } from './HostSections';
import { ManageSection } from './ManageSection';
import { StatusCard } from './StatusCard';
import { useStoredValues } from './useStoredValues';

const PREVIEW_LENGTH = 200;

/** All about one script: how it is doing, what it may do, and what it has stored. */
export function ScriptScreen({ route, navigation }: NativeStackScreenProps<Routes, 'Script'>): ReactElement {
    const { t } = useTranslation();
    const { scriptId } = route.params;
    const script = useAppSelector(state => selectScript(state, scriptId));
    const values = useStoredValues(scriptId);
    if (!script) {
        return <Screen title={t('userscripts.title')}>{null}</Screen>;
    }
    const { header, installUrl } = script;
    const from = installUrl && t('userscripts.review.from', { host: hostOf(installUrl) });
    const valuesTitle = t('userscripts.detail.values', { count: values.length });

    return (
        <Screen
            title={header.name}
            subtitle={[versionInWords(header.version, t), from].filter(Boolean).join(' · ')}
            scrolls={false}
            actions={
                <IconButton
                    icon="edit"
                    label={t('userscripts.detail.editCode')}
                    onPress={() => navigation.navigate('ScriptEditor', { scriptId })}
                />
            }>
            <LongList
                items={values}
                keyExtractor={([key]) => key}
                sectionOf={() => valuesTitle}
                renderRow={([key, json]) => (
                    <Row
                        title={key.slice(0, PREVIEW_LENGTH)}
                        detail={json.slice(0, PREVIEW_LENGTH)}
                        onPress={() => navigation.navigate('ScriptValue', { scriptId, valueKey: key })}
                    />
                )}
                ListHeaderComponent={
                    <>
                        <StatusCard script={script} />
                        <Section title={t('userscripts.detail.may')}>
                            <ReachRows reach={reachOf(script)} />
                        </Section>
                        <HostSections script={script} />
                    </>
                }
                ListEmptyComponent={
                    powersOf(header.grants).includes('values') ? (
                        <Section title={valuesTitle}>
                            <Rows>
                                <Row
                                    title={t('userscripts.detail.noValues')}
                                    detail={t('userscripts.detail.noValuesHint')}
                                />
                            </Rows>
                        </Section>
                    ) : null
                }
                ListFooterComponent={<ManageSection script={script} />}
            />
        </Screen>
    );
}
