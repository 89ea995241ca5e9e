import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { isValidElement } from 'react';

/** Libraries generate these props randomly or from a counter, so they differ between launches. */
const GENERATED_PROP_NAMES = ['screenId', 'nativeID', 'handlerTags', 'ref'];

/** Every native view with its props, accessibility labels and hidden screens included. */
export function serializeScreen(): string {
  return JSON.stringify(
    screen.toJSON(),
    (name, value) =>
      GENERATED_PROP_NAMES.includes(name) || isValidElement(value) ? undefined : value,
    1,
  );
}

/** Every key and value in device storage. */
export async function serializeStorage(): Promise<string> {
  const keys = [...(await AsyncStorage.getAllKeys())].sort();
  return (await AsyncStorage.multiGet(keys)).map((entry) => entry.join(' = ')).join('\n');
}
