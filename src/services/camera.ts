import type { ComponentType, Ref } from 'react';

/** One byte of brightness for each pixel. Rows may be padded, and the last one cut short of its padding. */
export interface CameraFrame {
    pixels: Uint8Array;
    bytesPerRow: number;
}

export interface FrameSource {
    /** A frame that nobody is waiting for is dropped. */
    nextFrame(): Promise<CameraFrame>;
}

export interface ViewfinderProps {
    ref: Ref<FrameSource>;
    /** Null leaves the torch alone, as it has to be until the camera runs. */
    torch: boolean | null;
    onStarted(camera: { hasTorch: boolean }): void;
    /** There is no camera, or another app has it. */
    onFailed(): void;
}

/** The back camera. It runs for as long as its view, which fills the parent, is mounted. */
export interface Camera {
    Viewfinder: ComponentType<ViewfinderProps>;
}
