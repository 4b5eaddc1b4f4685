import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footnote, Row, Rows, Section, Text } from '../../../components';
import { changesBetween, linesOf, marked } from '../../../core/userscripts/changes';
import { addedReach, reachOf } from '../../../core/userscripts/reach';
import type { Draft } from '../../../core/userscripts/script';
import { ReachRows } from '../ReachRows';
import { CodeLines } from './CodeLines';

interface DraftProps {
    draft: Draft;
}

const SKIPPED_SHOWN = 3;

/** The patterns that will have no effect. */
export function SkippedLines({ draft: { header } }: DraftProps): ReactElement | null {
    const { t } = useTranslation();
    const more = header.skipped.length - SKIPPED_SHOWN;
    return header.skipped.length === 0 ? null : (
        <Rows>
            {header.skipped.slice(0, SKIPPED_SHOWN).map(({ line, key, value }) => (
                <Row
                    key={line}
                    icon="alert"
                    iconTone="warning"
                    title={t('userscripts.review.skipped', { line })}
                    detail={`@${key} ${value}`}
                />
            ))}
            {more > 0 && <Row title={t('userscripts.review.moreSkipped', { count: more })} />}
        </Rows>
    );
}

/** All that a script asks for, and its code for those who want to read it. */
export function FirstVersion({ draft }: DraftProps): ReactElement {
    const { t } = useTranslation();
    const [showsCode, setShowsCode] = useState(false);
    const lines = useMemo(() => (showsCode ? marked('same', linesOf(draft.source)) : null), [showsCode, draft]);
    return (
        <>
            <Section title={t('userscripts.review.may')}>
                <ReachRows reach={reachOf(draft)} />
            </Section>
            <Footnote>{t('userscripts.review.trust')}</Footnote>
            {lines ? (
                <CodeLines lines={lines} />
            ) : (
                <Button kind="plain" label={t('userscripts.review.showCode')} onPress={() => setShowsCode(true)} />
            )}
        </>
    );
}

/** What a version asks for beyond the one before, and then how its code differs. */
export function NextVersion({ draft, before }: DraftProps & { before: Draft }): ReactElement {
    const { t } = useTranslation();
    const added = addedReach(before, draft);
    const changes = useMemo(() => changesBetween(before.source, draft.source), [before.source, draft.source]);
    return (
        <>
            {added ? (
                <Section title={t('userscripts.review.added')}>
                    <ReachRows reach={added} tone="warning" />
                </Section>
            ) : (
                <Rows>
                    <Row icon="check" iconTone="success" title={t('userscripts.review.nothingAdded')} />
                </Rows>
            )}
            <Section title={t('userscripts.review.changes')}>
                {changes.length > 0 ? (
                    <CodeLines lines={changes} />
                ) : (
                    <Text tone="muted">{t('userscripts.review.unchanged')}</Text>
                )}
            </Section>
        </>
    );
}
