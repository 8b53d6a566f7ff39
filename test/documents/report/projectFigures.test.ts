import { totalsOf } from '../../../src/core/projects/totals';
import { english, machineShop, spanish } from '../../support/cases';
import { evaluate, figuresIn, numberInWords, withPlainFigures } from '../../support/printedReport';
import { plant, projectReport } from '../../support/reportedProjects';

// A reader with a calculator. Every figure, formula and table comes from the page; the app gives only its labels.

const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match.slice(1));
const textOf = (markup) => markup.replace(/<[^>]*>/g, '').trim();
const rowsOf = (markup) =>
  matches(markup, /<tr(?: class="(.*?)")?>(.*?)<\/tr>/g).map(([kind = '', row]) =>
    Object.assign(
      matches(row, /<t[dh]\b[^>]*>(.*?)<\/t[dh]>/g).map(([cell]) => textOf(cell)),
      { kind },
    ),
  );
const factsOf = (markup) => Object.fromEntries(matches(markup, /<dt[^>]*>(.*?)<\/dt><dd[^>]*>(.*?)<\/dd>/g));
const figure = (text = '') => figuresIn(text)[0];
const cents = (amount) => Math.round(Number((amount * 100).toFixed(3)));
const sum = (amounts) => amounts.reduce((total, amount) => total + cents(amount), 0) / 100;

function read(project, locale) {
  const { t } = locale;
  const page = withPlainFigures(
    projectReport(project, locale)
      .replace(/^[^]*<body>|&#39;/g, '')
      .replace(/\s+/g, ' '),
    locale.decimalSep,
  ).split(t('projectReport.annex.workings'))[0];
  const formulas = Object.fromEntries(rowsOf(/class="formulas.*?<\/table>/.exec(page)[0]));
  const lookups = Object.fromEntries(
    matches(page, /<caption>(.*?)<\/caption>(.*?)<\/table>/g).map(([caption, table]) => {
      const [keys, values] = rowsOf(table);
      return [caption, keys.map((key, i) => [key, Number(values[i])])];
    }),
  );
  const lookUp = (table, isRow) =>
    lookups[t(table)]?.findLast(([key], i, all) => isRow(key, all[i - 1]?.[0]))?.[1];
  const classes = Object.fromEntries(
    matches(page, /class="assumed whole"><b[^>]*>(.*?)<\/b>(.*?)<\/dl>/g).map(([name, facts]) => [
      name,
      factsOf(facts),
    ]),
  );
  const ofProject = factsOf(page.slice(page.indexOf('class="formulas'), page.indexOf('class="assumed')));

  function rounded(amount) {
    const step = lookUp('projectReport.steps', (from) => amount >= figure(from));
    return step ? Math.floor(Number(amount.toFixed(5)) / step + 0.5) * step : cents(amount) / 100;
  }

  /** Works out printed formulas in turn, and gives the last one's figure. */
  function workOut(printed, given) {
    const known = { ...given };
    let result;
    for (const step of printed.split(' · ').filter((one) => one !== t('projectReport.limitOf.marstonAgg'))) {
      const [formula, symbol] = step.split(' = ').reverse();
      result = known[symbol] = evaluate(
        formula.replace(/\p{L}+[₀₁₂]?/gu, (name) => (name in known ? `(${known[name]})` : name)),
      );
    }
    return result;
  }

  function percentGood(terms, { condition, e, T, s }, states = terms) {
    const byCondition = (table) => lookUp(`constants.${table}`, (key) => key.slice(2) === condition);
    const state = figure(states[t('field.heideckeState')]) ?? byCondition('heideckeStateOfCondition');
    const curve = terms[t('field.depreciation')];
    return workOut(formulas[curve], {
      e,
      T,
      s,
      c: byCondition('mexScore'),
      k:
        curve === 'Helio'
          ? byCondition('helioShare')
          : lookUp('constants.heideckeShare', (key) => figure(key) === state),
      Fc: figure(states[t('field.conditionFactor')]) ?? byCondition('conditionFactor'),
      Fo:
        figure(states[t('field.obsolescence')]) ??
        lookUp('constants.obsolescenceByAge', (_, before) => !before || e > figure(before)),
      i: figure(terms[t('field.interestPercent')]) / 100,
      μ: figure(terms[t('field.maintenance')]),
      τ: figure(terms[t('field.workload')]),
    });
  }

  function unitByClass(inputs, terms) {
    const share = (symbol) => (figure(inputs[symbol]) ?? 0) / 100;
    const today = {
      condition: inputs.condition.replace('‡', ''),
      e: figure(inputs.e),
      T: figure(inputs.T),
      s: share('s'),
    };
    const costLines = terms[t('lineSource.costLines')];
    const bought = terms[t('field.boughtUsed')];
    const V =
      workOut(formulas[t('projectReport.costNew')], {
        C: costLines ? evaluate(costLines.replace(/\(.*?\)|[A-Z]{3}/g, '')) : figure(inputs.C),
        ...Object.fromEntries(['I₀', 'I₁', 'r'].map((symbol) => [symbol, figure(inputs[symbol]) ?? 1])),
      }) /
      (bought
        ? percentGood(terms, { ...today, e: figure(bought), condition: bought.split(/[.,] /)[1] }, {})
        : 1);
    const g = percentGood(terms, today);
    expect(Math.abs(figure(inputs.V) - V)).toBeLessThan(0.00501);
    expect(Math.abs(figure(inputs.g) - g * 100)).toBeLessThan(0.00501);
    return workOut(formulas[t('projectReport.lineValue')], {
      q: 1,
      V,
      g,
      'o₁': share('o₁'),
      'o₂': share('o₂'),
    });
  }

  function recomputed({ quantity, inputs, notes, group }) {
    const terms = { ...ofProject, ...classes[group], ...notes };
    const [adopted, methods] = [notes[t('lineSource.adopted')], notes[t('lineSource.methods')]];
    const value = adopted
      ? cents(figure(adopted) * quantity) / 100
      : rounded(quantity * (methods ? figuresIn(methods).at(-1) : unitByClass(inputs, terms)));
    const shareOf = (field) => Math.min(value, rounded((value * figure(terms[t(field)])) / 100));
    return [value, shareOf('field.orderlyPercent'), shareOf('field.forcedPercent')];
  }

  const sheets = matches(page, /class="sheet.*?<thead>(.*?)<\/thead>(.*?)<\/table>/g);
  const named = { [t('schedule.column.condition')]: 'condition', [t('schedule.column.bookValue')]: 'book' };
  const symbols = rowsOf(sheets[0][0])
    .slice(1)
    .flat()
    .map((heading) => named[heading] ?? heading.replace(' %', '').split(' ').at(-1));
  const [lines, sums] = [[], []];
  let group;
  for (const row of sheets.flatMap(([, body]) => rowsOf(body))) {
    const [, name, quantity, ...values] = row;
    if (row.kind === 'band group') group = row[0] in classes ? row[0] : group;
    if (row.kind === 'line')
      lines.push({
        group,
        name,
        quantity: Number(quantity),
        values: values.map(Number),
        inputs: {},
        notes: {},
      });
    if (row.kind === 'inputs') {
      const { inputs } = lines.at(-1);
      for (const cell of row) inputs[symbols[Object.keys(inputs).length]] = cell;
    }
    if (row.kind === 'note')
      lines.at(-1).notes = Object.fromEntries(row[0].split(' · ').map((note) => note.split(': ')));
    if (row.kind === 'line band sum') sums.push({ group, values: values.map(Number) });
  }
  const summary = rowsOf(page.slice(page.indexOf('<h2>1'), page.indexOf('<h2>2')));
  const [, total, words] = /class="amount">(.*?)<\/div> <div>(.*?) \d\d\/100/.exec(page);
  return { lines, sums, summary, recomputed, total: figure(total), words };
}

const varied = (seed, fields) => plant(270, { seed, isVaried: true, ...fields });
const valuesOf = (lines) => [0, 1, 2].map((i) => sum(lines.map(({ values }) => values[i])));

describe.each([
  ['the machine shop', machineShop, english],
  ['the machine shop in Spanish', machineShop, spanish],
  ['every curve', varied(1), english],
  ['every curve in Spanish, at small amounts', varied(2, { scale: 0.01 }), spanish],
  ['every curve to the cent', varied(3, { roundingMode: 'none' }), english],
])('from the printed report of %s', (_, project, locale) => {
  let report;
  beforeAll(() => void (report = read(project, locale)));

  test('a reader recomputes every line', () => {
    expect(report.lines).toHaveLength(totalsOf(project).valued);
    for (const line of report.lines)
      expect([line.name, ...report.recomputed(line)]).toEqual([line.name, ...line.values]);
  });

  test('the lines add up to each subtotal, and to the cover in figures and words', () => {
    const { lines, sums, total, words } = report;
    expect(sums).toHaveLength(project.classes.length + 1);
    for (const { group, values } of sums.slice(0, -1))
      expect(values).toEqual(valuesOf(lines.filter((line) => line.group === group)));
    expect(sums.at(-1).values).toEqual(valuesOf(lines));
    expect([total, numberInWords(words)]).toEqual([valuesOf(lines)[0], Math.floor(total)]);
  });

  test('the lines add up to each row of the summary', () => {
    const [[, , ...headings]] = report.summary;
    const rows = report.summary.filter(([, count]) => figure(count));
    expect(rows.length).toBeGreaterThan(project.classes.length);
    for (const [label, ...cells] of rows) {
      const [name] = label.split(/[.,] /);
      const lines = report.lines.filter((line) =>
        ['Total', line.group, line.name.split(' · ').at(-1)].includes(name),
      );
      const costs = [
        sum(lines.map(({ inputs, quantity }) => (figure(inputs.V) ?? 0) * quantity)),
        sum(lines.map(({ inputs }) => figure(inputs.book) ?? 0)),
      ].slice(0, headings.length - 3);
      expect([name, ...cells.map((cell) => figure(cell) ?? 0)]).toEqual([
        name,
        lines.length,
        ...costs,
        ...valuesOf(lines),
      ]);
    }
  });
});

test('with a total of thirteen digits, figures take a second row or table and stay legible', () => {
  const project = varied(4, { scale: 6000, omittedAnnexes: ['workings'] });
  expect(String(totalsOf(project).total)).toMatch(/^\d{13}\b/);
  const sizes = [...projectReport(project).matchAll(/--(?:inputs-size|fitting): ([\d.]+)pt/g)];
  expect(Math.min(...sizes.map(([, size]) => Number(size)))).toBeGreaterThanOrEqual(7);
  const { lines, recomputed } = read(project, english);
  expect(lines.map(recomputed)).toEqual(lines.map(({ values }) => values));
});
