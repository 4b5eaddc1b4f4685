import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../components';
import { displayOrigin } from '../../../core/address/display';
import { parseReply } from '../../../core/assistant/markdown';
import type { PageCopy } from '../../../core/assistant/pageCopy';
import { useAttempt } from '../../../hooks/useStore';
import { openFromChat, showParagraph } from '../../../store/assistant/sheet';
import { copyLink } from '../../../store/privacy/links';
import { Blocks } from './Blocks';
import { type Targets, TargetsContext } from './Spans';

interface MarkdownProps {
    text: string;
    /** The page that it may cite. */
    page: PageCopy | null;
}

/** A reply's text. A page can talk a model into writing a link, so a link shows its address before it opens. */
export function Markdown({ text, page }: MarkdownProps): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const [link, setLink] = useState<string | null>(null);
    const content = useMemo(() => <Blocks blocks={parseReply(text)} />, [text]);
    const targets = useMemo<Targets>(
        () => ({
            paragraphCount: page?.openings.length ?? 0,
            onCitation: index => page && attempt(showParagraph(page, index)),
            onLink: setLink,
        }),
        [page, attempt],
    );
    return (
        <TargetsContext value={targets}>
            {content}
            {link !== null && (
                <ChoiceSheet
                    title={displayOrigin(link)}
                    detail={link}
                    onClose={() => setLink(null)}
                    choices={[
                        { icon: 'newTab', title: t('common.open'), onPress: () => attempt(openFromChat(link)) },
                        { icon: 'copy', title: t('common.copy'), onPress: () => attempt(copyLink(link)) },
                    ]}
                />
            )}
        </TargetsContext>
    );
}
