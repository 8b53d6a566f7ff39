import { AppState } from 'react-native';

// An autosave still pending when a test ends would write its valuation into the next test's database.
afterEach(() =>
  Promise.all(AppState.addEventListener.mock.calls.map(([, listener]) => listener('background'))),
);
