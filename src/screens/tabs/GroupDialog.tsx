import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Field } from '../../components';
import { ACCENTS } from '../../core/settings';
import { GROUP_NAME_LIMIT, type TabGroup } from '../../core/tabs/tab';
import { useAppSelector } from '../../hooks/useStore';
import { selectGroups } from '../../store/tabs/selectors';
import { AccentPicker } from '../settings/AccentPicker';

interface GroupDialogProps {
    /** Left out for a new group. */
    group?: TabGroup;
    onSave(look: Pick<TabGroup, 'name' | 'color'>): void;
    onClose(): void;
}

/** Asks for a group's name and colour. */
export function GroupDialog({ group, onSave, onClose }: GroupDialogProps): ReactElement {
    const { t } = useTranslation();
    const groupCount = useAppSelector(state => selectGroups(state).length);
    const [name, setName] = useState(group?.name ?? '');
    const [color, setColor] = useState(group?.color ?? ACCENTS[groupCount % ACCENTS.length]);
    const [hasTried, setTried] = useState(false);
    const isNameless = name.trim() === '';

    function save(): void {
        setTried(true);
        if (!isNameless) {
            onSave({ name: name.trim(), color });
            onClose();
        }
    }

    return (
        <Dialog
            title={t(group ? 'tabs.group.edit' : 'tabs.group.add')}
            onClose={onClose}
            cancellable
            actions={[{ label: t('common.save'), onPress: save }]}>
            <Field
                label={t('tabs.group.name')}
                autoFocus
                maxLength={GROUP_NAME_LIMIT}
                defaultValue={group?.name}
                error={hasTried && isNameless ? t('tabs.group.nameMissing') : null}
                onChangeText={setName}
                onSubmitEditing={save}
            />
            <AccentPicker label={t('tabs.group.color')} value={color} onChange={setColor} />
        </Dialog>
    );
}
