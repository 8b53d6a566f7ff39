import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { presentMoment } from '../../src/services/device';
import { readSettings } from '../../src/services/settings';
import { pickupWith } from '../support/cases';
import { go, launch, PICKUP, tap, type } from '../support/phone/app';
import { CANCELLED, filesUnder, pickedPictures } from '../support/phone/modules';
import { sqlite } from '../support/phone/sqlite';

const stored = (columns) => sqlite.rows(`SELECT ${columns} FROM valuations`)[0];
const byRoss = (changes) => pickupWith({ selectedMethods: ['ross'], ...changes });
const CERTIFICATION = /^I have no interest in the asset/;

beforeEach(() => AsyncStorage.setItem('peritia.settings', JSON.stringify({ appraiserName: 'Luis Paz' })));

test('a complete report keeps its date until it is edited and completed again', async () => {
  await launch(byRoss({ completedOn: '2026-01-05' }));
  await go(PICKUP, 'Next', 'Results', 'Save');
  expect(screen.getByText(CERTIFICATION)).toBeOnTheScreen();
  expect(stored('status, completedOn')).toEqual(['complete', '2026-01-05']);
  await go(/^Inspection/, 'I inspected it myself', 'Save');
  expect(stored('inspectedBy, completedOn')).toEqual(['Luis Paz', presentMoment().today]);
});

test('one that was completed without statements gains them only when asked', async () => {
  await launch(byRoss());
  await go(PICKUP, 'Next', 'Results', 'Save');
  expect([screen.queryByText(CERTIFICATION), ...stored('completedOn')]).toEqual([null, null]);
  await go('Add the statements', 'Save');
  expect(screen.getByText(CERTIFICATION)).toBeOnTheScreen();
  expect(stored('status, completedOn')).toEqual(['complete', presentMoment().today]);
});

test('a text can be kept in Settings, and restoring it there changes no saved valuation', async () => {
  await launch(byRoss({ status: 'draft', disclaimer: null }));
  await go(PICKUP, 'Next', 'Results', /^Scope of work/);
  await type('Scope of work', 'Desk review.');
  await go('Keep for new valuations', 'Library');
  expect((await readSettings()).scopeOfWork).toBe('Desk review.');
  await go('Settings', 'Your standard texts', /^Scope of work/, 'Restore the standard text', 'Restore');
  expect([(await readSettings()).scopeOfWork, ...stored('scopeOfWork')]).toEqual([null, 'Desk review.']);
});

test('a logo is made small, and outlives a cancel and an unreadable picture', async () => {
  await launch();
  await go('Settings', 'Logo and contact details');
  for (const picked of [pickedPictures('2400x800'), CANCELLED, pickedPictures('broken')]) {
    launchImageLibraryAsync.mockResolvedValueOnce(picked);
    await tap(/^(Choose a|Change the) logo/);
  }
  await waitFor(() => expect(screen.getByText(/not a picture that this device can read/)).toBeOnTheScreen());
  expect(atob((await readSettings()).logo)).toContain('600x200');
  expect(filesUnder(Paths.cache)).toEqual([]);
  await tap('Remove the logo');
  expect((await readSettings()).logo).toBeNull();
});
