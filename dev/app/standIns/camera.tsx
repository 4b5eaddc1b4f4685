import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { Camera, CameraFrame, ViewfinderProps } from '../../../src/services/camera';
import type { Phone } from '../phone';

const [WIDTH, HEIGHT] = [480, 640];
/** As on many Android phones, rows are padded and the last one is not. */
const BYTES_PER_ROW = 512;
const FRAME_MS = 33;
const SUBJECT_SIZE = 220;
const TILT = 0.1;
const PICTURE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** Draws the subject a little askew and out of focus, as a hand would hold it. */
async function film(context: CanvasRenderingContext2D, subjectUrl: string): Promise<void> {
    const subject = Object.assign(new Image(), { src: subjectUrl });
    const isPicture = await subject.decode().then(
        () => true,
        () => false,
    );
    context.reset();
    context.fillStyle = '#6b6257';
    context.fillRect(0, 0, WIDTH, HEIGHT);
    if (isPicture) {
        const scale = Math.min(Math.max(SUBJECT_SIZE, subject.width), WIDTH) / subject.width;
        context.translate(WIDTH / 2, HEIGHT / 2);
        context.rotate(TILT);
        context.scale(scale, scale);
        context.filter = 'blur(0.5px) contrast(0.8)';
        context.drawImage(subject, -subject.width / 2, -subject.height / 2);
    }
}

function frameOf(context: CanvasRenderingContext2D): CameraFrame {
    const { data } = context.getImageData(0, 0, BYTES_PER_ROW, HEIGHT);
    const length = BYTES_PER_ROW * (HEIGHT - 1) + WIDTH;
    return { pixels: new Uint8Array(length).map((_, i) => data[i * 4 + 1]), bytesPerRow: BYTES_PER_ROW };
}

function Viewfinder({ phone, ref, torch, onStarted, onFailed }: ViewfinderProps & { phone: Phone }): ReactElement {
    const canvas = useRef<HTMLCanvasElement>(null);
    const start = useEffectEvent(() => {
        const { isCameraBusy, deniedPermissions } = phone.now;
        return isCameraBusy || deniedPermissions.includes('camera') ? onFailed() : onStarted({ hasTorch: true });
    });

    useEffect(() => {
        const context = contextOf(canvas.current);
        start();
        void film(context, phone.now.cameraSubject);
        return phone.watch('cameraSubject', subject => film(context, subject));
    }, [phone]);

    useImperativeHandle(ref, () => {
        const context = contextOf(canvas.current);
        return { nextFrame: () => new Promise(resolve => setTimeout(() => resolve(frameOf(context)), FRAME_MS)) };
    }, []);

    const light = { filter: `brightness(${torch ? 1.25 : 1})` };
    return <canvas ref={canvas} width={WIDTH} height={HEIGHT} style={{ ...PICTURE, ...light }} />;
}

function contextOf(canvas: HTMLCanvasElement | null): CanvasRenderingContext2D {
    return canvas?.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
}

/** A camera that sees whatever picture the panel holds up. */
export function createCamera(phone: Phone): Camera {
    return { Viewfinder: props => <Viewfinder {...props} phone={phone} /> };
}
