import { useNavigation } from '@react-navigation/native';
import { useAttempt } from '../../../hooks/useStore';
import { type Errand, ERRANDS } from '../../../store/assistant/asking';
import { selectModel } from '../../../store/assistant/selectors';

/** Runs an errand with the model in the picker. With no model or key the manager opens, and takes the errand along. */
export function useErrand(): (errand: Errand) => Promise<boolean> {
    const navigation = useNavigation();
    const attempt = useAttempt();
    return errand =>
        attempt(async (dispatch, getState, { runtime }) => {
            const model = selectModel(getState());
            if (!model) {
                navigation.navigate('Models', { errand });
            } else if (await runtime.assistant.models.hasKey(model)) {
                await dispatch(ERRANDS[errand](model));
            } else {
                navigation.navigate('Model', { id: model.id, errand, lacksKey: true });
            }
        });
}
