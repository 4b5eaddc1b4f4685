import type { ReactElement } from 'react';
import type { Conditions, Phone } from '../phone';

type YesOrNo = { [Key in keyof Conditions]: Conditions[Key] extends boolean ? Key : never }[keyof Conditions];

interface ConditionBoxProps {
    phone: Phone;
    condition: YesOrNo;
    label: string;
}

/** A tick box for one of the phone's conditions. */
export function ConditionBox({ phone, condition, label }: ConditionBoxProps): ReactElement {
    return (
        <label>
            <input
                type="checkbox"
                checked={phone.now[condition]}
                onChange={event => phone.set({ [condition]: event.target.checked })}
            />
            {label}
        </label>
    );
}
