import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components';
import { displayUrl } from '../../core/address/display';
import type { Tab } from '../../core/tabs/tab';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveTab } from '../../store/tabs/selectors';
import { useLinkChoices } from '../browser/useLinkChoices';
import type { PromptProps } from './promptProps';

const SHOWN_LENGTH = 300;

/** A `data:` address can be megabytes long, and only its type says anything. */
function shortened(url: string): string {
    return (url.startsWith('data:') ? url.split(/[;,]/, 1)[0] : displayUrl(url)).slice(0, SHOWN_LENGTH);
}

function Choices({ tab, details, onAnswer }: PromptProps<'longPress'> & { tab: Tab }): ReactElement {
    const { t } = useTranslation();
    const { linkUrl, imageUrl, text } = details;
    const choices = useLinkChoices({ tab, linkUrl, imageUrl });
    return (
        <ChoiceSheet
            title={text || t(linkUrl ? 'pageTools.longPress.link' : 'pageTools.longPress.image')}
            detail={choices.length > 0 ? shortened(linkUrl ?? imageUrl ?? '') : t('pageTools.longPress.nothing')}
            choices={choices}
            onClose={() => onAnswer(null)}
        />
    );
}

/** Shows where a long-pressed link or image leads, and what can be done with it. */
export function LongPressSheet(props: PromptProps<'longPress'>): ReactElement | null {
    const { shell } = useEnvironment().services;
    const tab = useAppSelector(selectActiveTab);
    useEffect(() => shell.tick(), [shell]);
    return tab ? <Choices {...props} tab={tab} /> : null;
}
