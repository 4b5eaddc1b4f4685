import encodeQR from 'qr';
import { type ReactElement, useState } from 'react';
import { Group, type PanelProps } from './Group';

/** What the phone's camera is pointed at. */
export function CameraGroup({ phone }: PanelProps): ReactElement {
    const [text, setText] = useState('http://news.localhost/');

    function holdUp(file: File | undefined): void {
        phone.set({ cameraSubject: file ? URL.createObjectURL(file) : '' });
    }

    return (
        <Group title="Camera">
            <input
                aria-label="Text of a QR code"
                size={30}
                value={text}
                onChange={event => setText(event.target.value)}
            />
            <button onClick={() => phone.set({ cameraSubject: encodeQR(text, 'data-url', { scale: 6, border: 3 }) })}>
                Hold up the code
            </button>
            <button onClick={() => holdUp(undefined)}>Take it away</button>
            <input
                type="file"
                accept="image/*"
                aria-label="Picture for the camera"
                onChange={event => holdUp(event.target.files?.[0])}
            />
            <label>
                <input
                    type="checkbox"
                    checked={phone.now.isCameraBusy}
                    onChange={event => phone.set({ isCameraBusy: event.target.checked })}
                />
                In use elsewhere
            </label>
        </Group>
    );
}
