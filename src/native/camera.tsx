import { type ReactElement, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera as CameraView, CommonResolutions, useCameraDevice, useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import type { Camera, CameraFrame, ViewfinderProps } from '../services/camera';

function Viewfinder({ ref, torch, onStarted, onFailed }: ViewfinderProps): ReactElement {
    const hasTorch = useCameraDevice('back')?.hasTorch ?? false;
    // Read on the camera's thread, so that an unwanted frame is never copied or queued.
    const [isWanted] = useState(() => createSynchronizable(false));
    const waiting = useRef<(frame: CameraFrame) => void>(null);
    const deliver = useCallback((buffer: ArrayBuffer, bytesPerRow: number) => {
        waiting.current?.({ pixels: new Uint8Array(buffer), bytesPerRow });
    }, []);

    useImperativeHandle(
        ref,
        () => ({
            nextFrame: () =>
                new Promise(resolve => {
                    waiting.current = resolve;
                    isWanted.setBlocking(true);
                }),
        }),
        [isWanted],
    );

    const frames = useFrameOutput({
        targetResolution: CommonResolutions.VGA_4_3,
        pixelFormat: 'yuv',
        onFrame(frame) {
            'worklet';
            try {
                if (isWanted.getBlocking()) {
                    const [brightness] = frame.getPlanes();
                    isWanted.setBlocking(false);
                    scheduleOnRN(deliver, brightness.getPixelBuffer().slice(0), brightness.bytesPerRow);
                }
            } finally {
                frame.dispose();
            }
        },
    });

    return (
        <CameraView
            isActive
            device="back"
            outputs={[frames]}
            torchMode={torch === null ? undefined : torch ? 'on' : 'off'}
            enableNativeTapToFocusGesture
            enableNativeZoomGesture
            // Android's faster surface cannot be clipped to round corners.
            implementationMode="compatible"
            onStarted={() => onStarted({ hasTorch })}
            onError={onFailed}
            style={StyleSheet.absoluteFill}
        />
    );
}

export const camera: Camera = { Viewfinder };
