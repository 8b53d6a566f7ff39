import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Peritia } from '../../../src/App';
import { openWorkspace } from '../../../src/context/workspace';

export const PICKUP = /^Toyota Hilux SR 2019/;

/** Starts the app over whatever the phone holds, and these valuations and projects. */
export async function launch(...records) {
  for (const record of records)
    await (await openWorkspace()).library[record.assets ? 'saveProject' : 'save'](record);
  render(<Peritia />);
  await screen.findByRole('button', { name: /^(New|Nuevo|Next|Done|Back|Try again)$/ });
  await settle();
}

export async function relaunch() {
  screen.unmount();
  await launch();
}

/** Lets everything that an event started run to its end. */
export const settle = (event) =>
  act(async () => {
    event?.();
    await new Promise((resolve) => setTimeout(resolve));
  });

export async function tap(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await settle(() => fireEvent.press(control));
}

export async function go(...names) {
  for (const name of names) await tap(name);
}

export const field = (label) => screen.getByLabelText(new RegExp(`^${label}(, required)?$`));

export async function type(label, text) {
  for (const event of ['focus', 'changeText', 'blur'])
    await settle(() => fireEvent(field(label), event, String(text)));
}

/** The file last given to the share sheet. */
export async function sharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return new File(shareAsync.mock.lastCall[0]);
}
