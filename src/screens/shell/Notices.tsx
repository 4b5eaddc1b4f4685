import { type ReactElement, useEffect } from 'react';
import { Toast } from '../../components';
import { ThemeContext, useTheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector, useAttempt } from '../../hooks/useStore';
import { notice } from '../../store/notice/slice';
import { createTheme } from '../../theme/palette';

const SHOWN_MS = 3500;
const SHOWN_WITH_ACTION_MS = 7000;

/** Shows the store's notice for a few seconds, in the opposite theme so that it is not taken for a row. */
export function Notices(): ReactElement | null {
    const dispatch = useAppDispatch();
    const attempt = useAttempt();
    const current = useAppSelector(state => state.notice);
    const accent = useAppSelector(state => state.settings.accent);
    const { scheme } = useTheme();

    useEffect(() => {
        const delay = current?.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS;
        const timer = current ? setTimeout(() => dispatch(notice.actions.dismissed()), delay) : undefined;
        return () => clearTimeout(timer);
    }, [current, dispatch]);

    if (!current) {
        return null;
    }
    const { text, action } = current;

    function onPress(): void {
        dispatch(notice.actions.dismissed());
        void attempt(() => action?.run());
    }

    return (
        <ThemeContext value={createTheme(scheme === 'dark' ? 'light' : 'dark', accent)}>
            <Toast text={text} action={action && { label: action.label, onPress }} />
        </ThemeContext>
    );
}
