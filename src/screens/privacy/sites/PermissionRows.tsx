import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ChoiceSheet, Row, Rows } from '../../../components';
import { CHOICES, DEVICE_PERMISSIONS } from '../../../core/sites';
import { SETTING_ICONS } from '../wording';
import type { EditedSite } from './useSite';

/** WebKit settles this without asking the app, so a choice here would do nothing. */
const NOT_OURS: string[] = Platform.OS === 'ios' ? ['protectedMedia'] : [];
const PERMISSIONS = [...DEVICE_PERMISSIONS, 'popups' as const].filter(name => !NOT_OURS.includes(name));
const TONES = { ask: undefined, allow: 'accent', block: 'danger' } as const;

/** What a site may do, must ask for, or is refused. */
export function PermissionRows({ settings, change }: EditedSite): ReactElement {
    const { t } = useTranslation();
    const [chosen, setChosen] = useState<(typeof PERMISSIONS)[number] | null>(null);
    return (
        <>
            <Rows>
                {PERMISSIONS.map(permission => (
                    <Row
                        key={permission}
                        icon={SETTING_ICONS[permission]}
                        iconTone={TONES[settings[permission]]}
                        title={t(`privacy.sites.names.${permission}`)}
                        detail={t(`privacy.sites.choices.${settings[permission]}`)}
                        onPress={() => setChosen(permission)}
                    />
                ))}
            </Rows>
            {chosen && (
                <ChoiceSheet
                    title={t(`privacy.sites.names.${chosen}`)}
                    onClose={() => setChosen(null)}
                    choices={CHOICES.map(choice => ({
                        title: t(`privacy.sites.choices.${choice}`),
                        detail: chosen === 'popups' ? t(`privacy.sites.popupHints.${choice}`) : undefined,
                        checked: choice === settings[chosen],
                        onPress: () => change({ [chosen]: choice }),
                    }))}
                />
            )}
        </>
    );
}
