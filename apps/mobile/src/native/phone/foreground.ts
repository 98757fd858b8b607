import { AppState } from 'react-native';
import { createStore, type ReadonlyStore } from '../../state/store';

export function observeForeground(): ReadonlyStore<boolean> {
  const isForeground = createStore(AppState.currentState !== 'background');
  AppState.addEventListener('change', state => isForeground.setValue(state !== 'background'));
  return isForeground;
}
