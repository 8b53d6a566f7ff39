import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { plantOf } from '../../dev/bench/plant';
import { withClass } from '../../src/core/projects/classEdits';
import { totalsOf } from '../../src/core/projects/totals';
import { field, go, launch, type } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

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

test.each([
  ['The maker’s manual', 'The maker’s manual'],
  ['Relación de activos fijos del solicitante', ''],
])('a new life turns the source “%s” into “%s”', async (usefulLifeSource, expected) => {
  await launch({ ...withClass(plantOf(3), 'machinery', { usefulLifeSource }), title: 'Plant' });
  await go(/^Plant/, /^Maquinaria/);
  await type('Useful life', 12);
  await go('Back');
  const [[classes]] = sqlite.rows('SELECT classes FROM projects');
  expect(JSON.parse(classes)).toMatchObject([{ usefulLifeYears: 12, usefulLifeSource: expected }]);
});
