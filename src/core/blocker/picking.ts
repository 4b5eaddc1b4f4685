/** The element that the picker has outlined. */
export interface PickedElement {
    selector: string;
    canWiden: boolean;
    canNarrow: boolean;
    isPreviewing: boolean;
}

export type PickerCommand = 'widen' | 'narrow' | 'togglePreview' | 'stop';
