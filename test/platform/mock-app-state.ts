import { AppState } from 'react-native';

/** Starts in the foreground, and returns the function that changes the state. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}
