import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import EncryptedStorage from 'react-native-encrypted-storage';
import { Input } from '../src/components/controls/Input';
import { Toast } from '../src/components/overlays/Toast';
import { DeviceContext } from '../src/context/DeviceContext';
import { ThemeContext } from '../src/context/ThemeContext';
import { secrets } from '../src/native/secrets';
import { INCOGNITO_THEME } from '../src/theme/palette';

function show(element) {
    render(
        <DeviceContext value={{ setKeyboardLearning() {} }}>
            <ThemeContext value={INCOGNITO_THEME}>{element}</ThemeContext>
        </DeviceContext>,
    );
}

test('a secret that was never stored is null, although iOS gives undefined for it', async () => {
    jest.spyOn(EncryptedStorage, 'getItem').mockResolvedValueOnce(undefined);
    expect(await secrets.get('absent')).toBeNull();
});

test('an input that takes the focus by itself selects its text, so that typing replaces it', () => {
    const input = createRef();
    show(<Input ref={input} label="Address" value="example.org" autoFocus selectTextOnFocus />);
    input.current.setSelection = jest.fn();
    fireEvent(screen.getByLabelText('Address'), 'focus');
    expect(input.current.setSelection).toHaveBeenCalledWith(0, 11);
});

test('VoiceOver is told of a notice', () => {
    show(<Toast text="Tab closed" />);
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Tab closed', { queue: true });
});
