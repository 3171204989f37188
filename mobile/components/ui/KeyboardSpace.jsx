import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function watchKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

// Android places a closed keyboard above the system's bars, and the view would keep room for it.
const mayCover = () => Platform.OS !== 'android' || Keyboard.isVisible();

/** Keeps its children above the keyboard. Use it in place of `KeyboardAvoidingView`. */
const KeyboardSpace = ({ enabled = true, ...props }) => {
  const covering = useSyncExternalStore(watchKeyboard, mayCover);
  return <KeyboardAvoidingView behavior="padding" enabled={enabled && covering} {...props} />;
};

export default KeyboardSpace;
