import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { shell } from '../src/native/shell';

function become(state) {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

test.each([
    ['android', 'background', () => DeviceEventEmitter.emit('winnowActivityStopped')],
    ['ios', 'inactive', () => become('background')],
])('on %s the app is left when it goes out of sight, and not under a system dialog', (system, underDialog, hide) => {
    jest.replaceProperty(Platform, 'OS', system);
    const listener = jest.fn();
    shell.onForegroundChange(listener);

    become(underDialog);
    become('active');
    expect(listener).not.toHaveBeenCalled();

    become(underDialog);
    hide();
    become('active');
    expect(listener.mock.calls).toEqual([[false], [true]]);
});
