import type { TextInput } from 'react-native';

export const selectAll = (input: TextInput): void => (input as unknown as HTMLInputElement).select();
