import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../components';

interface ExamplesSheetProps {
    onPick(rule: string): void;
    onClose(): void;
}

const EXAMPLES = [
    ['host', '||ads.example.com^'],
    ['scripts', '||example.com^$script,third-party'],
    ['allow', '@@||cdn.example.com^$domain=example.org'],
    ['hide', 'example.com##.banner'],
    ['hideByText', 'example.com##article:has-text(Sponsored)'],
    ['unhide', 'example.com#@#.banner'],
] as const;

/** The commonest kinds of rule. A tap adds one to start from. */
export function ExamplesSheet({ onPick, onClose }: ExamplesSheetProps): ReactElement {
    const { t } = useTranslation();
    const choices = EXAMPLES.map(([kind, rule]) => ({
        title: t(`blocker.custom.example.${kind}`),
        detail: rule,
        onPress: () => onPick(rule),
    }));
    return <ChoiceSheet title={t('blocker.custom.examples')} choices={choices} onClose={onClose} />;
}
