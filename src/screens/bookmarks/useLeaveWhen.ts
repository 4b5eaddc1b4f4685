import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen once it has done its job, or what it shows has been deleted. */
export function useLeaveWhen(isOver: boolean): void {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isOver && isFocused) {
            navigation.goBack();
        }
    }, [isOver, isFocused, navigation]);
}
