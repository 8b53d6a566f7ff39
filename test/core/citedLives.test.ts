import { readFileSync } from 'node:fs';
import { citedLives } from '../../src/core/citedLives';
import { LIFE_TABLES } from '../../src/core/lifeTables';
import { LIMITS } from '../../src/core/limits';
import { casePath } from '../support/cases';

test('every life has a citation of its own that fits its field, the same in both languages', () => {
  const [english, spanish] = ['en', 'es'].map((language) =>
    citedLives('', language).map(({ source }) => source),
  );
  expect(spanish).toEqual(english);
  expect(new Set(english).size).toBe(75);
  expect(english.filter(({ length }) => length > LIMITS.lineLength)).toEqual([]);
});

test('a class is found by either name, without accents, and shown in the reader’s language', () => {
  expect(citedLives(' AUTOMOVILES ', 'en')).toEqual([
    {
      table: 'clSii',
      name: 'Cars',
      years: 7,
      source: 'Servicio de Impuestos Internos (Chile), Res. 43/2002: “Automóviles”',
    },
  ]);
  expect(citedLives('tractors farm', 'es')).toMatchObject([{ name: 'Tractores agrícolas', years: 9 }]);
});

test('each table holds the published classes with their years', () => {
  const held = LIFE_TABLES.flatMap(({ id, classes }) =>
    classes.map(([years, asPublished]) =>
      [id.replace(/[A-Z]/, '-$&').toLowerCase(), asPublished, years].join(),
    ),
  );
  const [, ...published] = readFileSync(casePath('useful-lives.csv'), 'utf8')
    .replaceAll('"', '')
    .trim()
    .split(/\r?\n/);
  expect(held).toEqual(published);
});
