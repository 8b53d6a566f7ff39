import { waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

export const expectFocusOn = (label) =>
  waitFor(() => expect(TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label']).toMatch(label));
