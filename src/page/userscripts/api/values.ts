import { bare } from '../../bare';
import type { Line } from '../line';
import { bareCopy, forEach, isArray, keys, mapValues, NativePromise, parse, stringify } from '../natives';
import type { ValueStore } from '../valueStore';
import type { Functions } from '.';

type Values = Record<string, unknown>;

function decode(json: string | undefined, fallback?: unknown): unknown {
    return json === undefined ? fallback : parse(json);
}

function withoutValues(names: string[]): Values {
    const values = bare<Values>({});
    forEach(names, name => (values[name] = undefined));
    return values;
}

export function valueFunctions(line: Line, store: ValueStore): Functions {
    const listeners = bare<Record<string, { key: string; callback: unknown } | undefined>>({});
    let lastId = 0;

    store.onChange = (key, before, after, isRemote) =>
        forEach(keys(listeners), id => {
            const listener = listeners[id];
            return (
                listener?.key === key && line.callBack(listener.callback, key, decode(before), decode(after), isRemote)
            );
        });

    /** The dotted form settles when the app has stored the change. */
    function writer<First>(toValues: (first: First, second: unknown) => Values): Functions['setValue'] {
        const encode = (values: Values): Record<string, string | undefined> =>
            mapValues(values, value => stringify(bareCopy(value)));
        return {
            plain: (first: First, second: unknown) => store.write(encode(toValues(first, second))),
            promised: (first: First, second: unknown) =>
                new NativePromise<void>((resolve, reject) =>
                    store.write(encode(toValues(first, second)), isStored =>
                        isStored ? resolve() : reject(new Error('The value could not be stored')),
                    ),
                ),
        };
    }

    return {
        getValue: (key: string, fallback: unknown) => decode(store.read(key), fallback),
        getValues(wanted: string[] | Values | null) {
            const defaults = !wanted || isArray(wanted) ? withoutValues(wanted ?? store.keys()) : wanted;
            return { ...mapValues(defaults, (fallback, key) => decode(store.read(key), fallback)) };
        },
        listValues: () => store.keys(),
        setValue: writer((key: string, value) => ({ [key]: value })),
        setValues: writer((values: Values) => values),
        deleteValue: writer((key: string) => ({ [key]: undefined })),
        deleteValues: writer(withoutValues),
        addValueChangeListener(key: string, callback: unknown) {
            listeners[++lastId] = { key: `${key}`, callback };
            return lastId;
        },
        removeValueChangeListener(id: number) {
            delete listeners[id];
        },
    };
}
