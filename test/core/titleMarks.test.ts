import { titleMarker } from '../../src/core/titleMarks';

test('a copy takes the lowest free number, in place of its mark in either language', () => {
  const mark = titleMarker(['Lathe', 'Lathe (copy 2)'], 'copy', 'en');
  expect(['Lathe', 'Lathe', 'Lathe (copia 7)', 'Lathe (copy) (importado)'].map(mark)).toEqual([
    'Lathe (copy)',
    'Lathe (copy 3)',
    'Lathe (copy 4)',
    'Lathe (importado) (copy)',
  ]);
});
