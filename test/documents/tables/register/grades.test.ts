import { read, valuesIn } from './reading';

const register = (...grades) =>
  `Description|Cost|Condition\n${grades.map((grade, i) => `Lathe ${i}|${900 + i * i}|${grade}`).join('\n')}`;
const NUMBERED = register(1, '4/5', 0, '5 - Good');

test.each([
  ['oneIsBest', ['1', '4', '', '2']],
  ['fiveIsBest', ['5', '2', '', '2']],
  ['otherScale', ['', '', '', '2']],
  [undefined, ['', '', '', '2']],
])('numbered conditions follow the answer %s', async (answer, grades) => {
  const reading = await read(NUMBERED, { answers: { 'condition.2.gradeScale': answer } });
  expect(reading.questions).toMatchObject([{ kind: 'gradeScale', example: '1', answer: answer ?? null }]);
  expect(valuesIn(reading, 'condition')).toEqual(grades);
});

test('a scale that passes 5 is not asked about, and its cells are shown as not read', async () => {
  const { questions, rows } = await read(register(3, 8));
  expect(questions).toEqual([]);
  expect(rows.map(({ unread }) => unread)).toEqual([[['condition', '3']], [['condition', '8']]]);
});
