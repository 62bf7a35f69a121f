import {BackHandler, TextInput} from 'react-native';

/** Escape acts as Android's back button: the latest handler that returns true consumes the press. */
function installBackHandler(): void {
  const handlers = new Set<() => unknown>();
  Object.assign(BackHandler, {
    addEventListener: (_eventName: string, handler: () => unknown) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    },
  });
  window.addEventListener('keyup', ({key}) => {
    if (key === 'Escape') {
      [...handlers].reverse().some(handler => handler());
    }
  });
}

/** Adds the React Native functions that the app or its libraries call and react-native-web lacks. */
export function installReactNativePolyfills(): void {
  installBackHandler();
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  // `findNodeHandle` throws in a browser, so a sheet's text input resolves its node through this method.
  Object.assign(HTMLInputElement.prototype, {
    getScrollableNode(this: HTMLInputElement): HTMLInputElement {
      return this;
    },
  });
}
