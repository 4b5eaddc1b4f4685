import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, type Choice, ChoiceSheet, IconButton, Row, Text } from '../../components';
import type { IconName } from '../../constants/icons';
import { moved } from '../../core/layout';
import { DragList } from './DragList';

export interface Description {
    title: string;
    detail?: string;
    icon?: IconName;
    leading?: ReactNode;
}

interface OrderedRowsProps<Id> {
    ids: Id[];
    /** This one can be moved, and not removed. */
    required?: Id;
    emptyHint: string;
    describe(id: Id): Description;
    onChange(ids: Id[]): Promise<boolean>;
    onRemove(id: Id): unknown;
    onEdit?(id: Id): void;
}

/** A list that the user puts in order: by dragging or, with a tap or a screen reader, from each row's menu. */
export function OrderedRows<Id extends string>(props: OrderedRowsProps<Id>): ReactElement {
    const { ids, required, emptyHint, describe, onChange, onRemove, onEdit } = props;
    const { t } = useTranslation();
    const [chosen, choose] = useState<Id | null>(null);
    const move = (from: number, to: number): Promise<boolean> => onChange(moved(ids, from, to));

    function choicesFor(id: Id): Choice[] {
        const from = ids.indexOf(id);
        const places = [
            ['first', 0],
            ['up', from - 1],
            ['down', from + 1],
            ['last', ids.length - 1],
        ] as const;
        const choices: (Choice | false)[] = [
            onEdit !== undefined && { icon: 'edit', title: t('common.edit'), onPress: () => onEdit(id) },
            ...places
                .filter(([, to]) => to !== from && to in ids)
                .map(([name, to]): Choice => ({
                    icon: to < from ? 'up' : 'down',
                    title: t(`customise.moves.${name}`),
                    onPress: () => move(from, to),
                })),
            id !== required && {
                icon: 'remove',
                title: t('common.remove'),
                destructive: true,
                onPress: () => onRemove(id),
            },
        ];
        return choices.filter(choice => choice !== false);
    }

    function renderRow(id: Id): ReactElement {
        const description = describe(id);
        const isRequired = id === required;
        const remove = (
            <IconButton
                kind="plain"
                tone="muted"
                size={18}
                icon={isRequired ? 'lock' : 'remove'}
                label={isRequired ? t('customise.kept') : t('customise.remove', { name: description.title })}
                disabled={isRequired}
                onPress={() => onRemove(id)}
            />
        );
        return <Row {...description} lines={1} trailing={remove} onPress={() => choose(id)} />;
    }

    if (ids.length === 0) {
        return (
            <Card padded>
                <Text tone="muted" centered>
                    {emptyHint}
                </Text>
            </Card>
        );
    }
    const choices = chosen === null ? [] : choicesFor(chosen);
    return (
        <>
            <DragList ids={ids} renderRow={renderRow} onMove={move} />
            {chosen !== null && (
                <ChoiceSheet title={describe(chosen).title} choices={choices} onClose={() => choose(null)} />
            )}
        </>
    );
}
