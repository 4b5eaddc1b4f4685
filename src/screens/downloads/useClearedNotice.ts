import { useEffect } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { notice } from '../../store/notice/slice';

/** For a sheet that often opens just after a download's notice, which would lie over its buttons. */
export function useClearedNotice(): void {
    const dispatch = useAppDispatch();
    useEffect(() => {
        dispatch(notice.actions.dismissed());
    }, [dispatch]);
}
