import { read, valuesIn } from './reading';

const register = (first, ...rest) => `
  Tag|Description|Acquired|Cost
  |MACHINERY
  M-1|${first}|2019|31000
  ${rest.map((text) => `|${text}`).join('\n')}
  M-2|MILL|2018|12000`;

test.each([
  ['Lathe', 'with chuck', 'and tailstock'],
  ['Press, 40 t', 'hydraulic'],
  ['TORNO PARALELO CON', 'CHUCK UNIVERSAL'],
  ['TORNO', 'SERIE: A-1234'],
])('"%s" is joined by "%s"', async (...lines) => {
  const reading = await read(register(...lines));
  expect(valuesIn(reading, 'title', 'class', 'cost')).toEqual([
    `${lines.join(' ')}|MACHINERY|31000`,
    'MILL|MACHINERY|12000',
  ]);
  expect(reading.skipped[1]).toMatchObject({ line: 4, reason: 'wrapped', canTakeBack: true });
});

test('a joined line that is taken back is an asset again', async () => {
  const reading = await read(register('Press', 'compressor'), { takenBack: [4] });
  expect(valuesIn(reading, 'title')).toEqual(['Press', 'compressor', 'MILL']);
});

const pointedOut = ({ rows }) =>
  rows.filter(({ flags }) => flags.includes('mayBeWrapped')).map(({ text }) => text);

test.each([
  ['Lathe', 'Colchester Master'],
  ['lathe', 'compressor'],
])('after "%s", "%s" stays an asset and is pointed out', async (first, second) => {
  const reading = await read(register(first, second));
  expect(valuesIn(reading, 'title')).toEqual([first, second, 'MILL']);
  expect(pointedOut(reading)).toEqual([second]);
});

test('a description whose figures stand on its last line is pointed out', async () => {
  const reading = await read('Tag|Description|Cost\nM-1|Lathe with\n|chuck|31000\nM-2|Mill|12000\nM-3|Saw');
  expect([reading.rows.length, pointedOut(reading)]).toEqual([4, ['Lathe with']]);
});
