import { utils, write } from 'xlsx';
import { figures as figuresOf, read } from './reading';

const figures = async (content) => figuresOf(await read(content));

function bookOf(rows, WBProps = {}) {
  const book = { ...utils.book_new(utils.aoa_to_sheet(rows)), Workbook: { WBProps } };
  return write(book, { type: 'buffer' });
}

test('a price that its format shows in thousands is not multiplied again by its heading', async () => {
  expect(
    await figures(
      bookOf([
        ['Precio (en miles)', 'Edad', 'Km'],
        [{ t: 'n', v: 455000, z: '#,##0,' }, 4, 62000],
      ]),
    ),
  ).toEqual([[455000, 4, 62000]]);
});

test('a date that has lost its format still follows its workbook’s date system', async () => {
  const soldOn = (serial, date1904) =>
    figures(
      bookOf(
        [
          ['Price', 'Year', 'Km', 'Sale date'],
          [455000, 2018, 62000, serial],
        ],
        { date1904 },
      ),
    );
  expect([await soldOn(45000, false), await soldOn(43538, true)]).toEqual(
    Array(2).fill([[455000, 5, 62000]]),
  );
});
