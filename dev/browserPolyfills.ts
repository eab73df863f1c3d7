import { TextInput } from 'react-native';

import { i18n } from '@/i18n';

/** Adds the phone behaviors that react-native-web lacks. */
export function applyBrowserPolyfills(): void {
  // BottomSheetTextInput calls this on blur; react-native-web has only its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });

  // Korean wraps between words, and a multiline input grows with its text.
  const style = document.createElement('style');
  style.textContent = `
    html:lang(ko) { word-break: keep-all }
    textarea { field-sizing: content }
  `;
  document.head.append(style);
  i18n.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}
