import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Dialog, Row, Text } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsIncognito } from '../../store/tabs/selectors';
import type { PromptProps } from './promptProps';

const FAMILIAR_SCHEMES = ['mailto', 'tel', 'sms'] as const;
const SHOWN_LENGTH = 200;

/** Asks before a link is handed to another app. */
export function OpenAppPrompt({ details: { origin, link }, onAnswer }: PromptProps<'openApp'>): ReactElement {
    const { t } = useTranslation();
    const isIncognito = useAppSelector(selectIsIncognito);
    const familiar = FAMILIAR_SCHEMES.find(scheme => scheme === link.scheme);
    const recipient = familiar && link.url.slice(familiar.length + 1).split('?', 1)[0];
    return (
        <Dialog
            title={t(`pageTools.app.titles.${familiar ?? 'other'}`)}
            message={
                origin ? t('pageTools.app.hint', { site: displayOrigin(origin) }) : t('pageTools.app.hintWithoutSite')
            }
            onClose={() => onAnswer(null)}
            cancellable
            actions={[{ label: t('common.open'), onPress: () => onAnswer('open') }]}>
            <Card>
                <Row
                    icon="external"
                    title={(recipient || link.url).slice(0, SHOWN_LENGTH)}
                    detail={link.packageName ?? undefined}
                />
            </Card>
            {isIncognito && (
                <Text size="small" tone="warning">
                    {t('pageTools.app.incognito')}
                </Text>
            )}
        </Dialog>
    );
}
