import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { plantOf } from '../../dev/bench/plant';
import { withClass } from '../../src/core/projects/classEdits';
import { totalsOf } from '../../src/core/projects/totals';
import { field, go, launch } from '../support/phone/app';

test('a keystroke in a large class shows at once, and its total is marked as busy until it has followed', async () => {
  const plant = { ...plantOf(400), title: 'Plant' };
  const totalAt = (usefulLifeYears) =>
    new RegExp(totalsOf(withClass(plant, 'machinery', { usefulLifeYears })).total.toLocaleString('en'));
  await launch(plant);
  await go(/^Plant/, /^Maquinaria/);

  for (const text of ['3', '35']) act(() => fireEvent.changeText(field('Useful life'), text));
  expect(field('Useful life')).toHaveDisplayValue('35');
  expect(screen.getByRole('status', { busy: true })).toHaveTextContent(totalAt(20));
  await waitFor(() => expect(screen.getByRole('status', { busy: false })).toHaveTextContent(totalAt(35)));
});
