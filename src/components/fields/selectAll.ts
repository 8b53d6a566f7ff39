import type { TextInput } from 'react-native';

export const selectAll = (input: TextInput, length: number): void => input.setSelection(0, length);
