import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useAppSelector, useAttempt } from '../../hooks/useStore';
import { overlay } from '../../store/overlay/slice';
import { type ActionId, ACTIONS, type BrowserAction } from './actions';

interface ActionControl extends Pick<PressableProps, 'role' | 'aria-checked'> {
    icon: IconName;
    label: string;
    disabled: boolean;
    onPress(): void;
}

/** Closes the sheet that is open, then runs an action. */
export function useRunAction(): (run: BrowserAction['run']) => void {
    const navigation = useNavigation();
    const attempt = useAttempt();
    return run => {
        void attempt((dispatch, getState, environment) => {
            const state = getState();
            dispatch(overlay.actions.closed());
            return run({ ...environment, state, dispatch, navigation });
        });
    };
}

/** An action of the registry, as the props of a control. To a screen reader, one that can be active is a switch. */
export function useAction(id: ActionId): ActionControl {
    const { t } = useTranslation();
    const runAction = useRunAction();
    const { icon, isEnabled, isActive, run } = ACTIONS[id];
    const disabled = useAppSelector(state => isEnabled?.(state) === false);
    const checked = useAppSelector(state => isActive?.(state));
    return {
        icon,
        label: t(`browser.actions.${id}`),
        role: isActive ? 'switch' : 'button',
        'aria-checked': checked,
        disabled,
        onPress: () => runAction(run),
    };
}
