import { KeyboardController } from 'react-native-keyboard-controller';

/** React Native's `Keyboard.dismiss` knows only its own TextInput, not the rich-text editor. */
export function dismissKeyboard(): void {
  void KeyboardController.dismiss();
}
