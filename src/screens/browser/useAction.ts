import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../constants/icons';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { overlay } from '../../store/overlay/slice';
import { type ActionId, ACTIONS } from './actions';

interface ActionControl {
    icon: IconName;
    label: string;
    disabled: boolean;
    onPress(): void;
}

/** An action of the registry, as the props of a control. Pressing it closes the sheet that it is in. */
export function useAction(id: ActionId): ActionControl {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const attempt = useAttempt();
    const { icon, isEnabled, run } = ACTIONS[id];
    const disabled = useAppSelector(state => isEnabled?.(state) === false);

    function onPress(): void {
        void attempt((dispatch, getState) => {
            const state = getState();
            dispatch(overlay.actions.closed());
            return run({ state, dispatch, navigation });
        });
    }

    return { icon, label: t(`browser.actions.${id}`), disabled, onPress };
}
