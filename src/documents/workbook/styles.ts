import { PALETTE } from '../../constants/tokens';

const argb = (hex: string) => `FF${hex.slice(1).toUpperCase()}`;

const edge = (side: string, style: string, color: string) =>
  `<${side} style="${style}"><color rgb="${argb(color)}"/></${side}>`;

const BORDERS = {
  none: '<left/><right/><top/><bottom/>',
  ruled: `<left/><right/>${edge('top', 'medium', PALETTE.green)}<bottom/>`,
  boxed: ['left', 'right', 'top', 'bottom'].map((side) => edge(side, 'thin', PALETTE.rule)).join(''),
};

interface Look {
  color?: string;
  size?: number;
  bold?: boolean;
  fill?: string;
  border?: keyof typeof BORDERS;
}

const LOOKS = {
  plain: {},
  quiet: { color: PALETTE.subtitle },
  caution: { bold: true, color: PALETTE.amber },
  strong: { bold: true },
  title: { bold: true, size: 16 },
  header: { bold: true, color: PALETTE.surface, fill: PALETTE.text },
  section: { bold: true, fill: PALETTE.blueTint },
  input: { color: PALETTE.blue, fill: PALETTE.amberTint, border: 'boxed' },
  amount: { bold: true, color: PALETTE.green },
  total: { bold: true, size: 14, color: PALETTE.green, fill: PALETTE.greenTint, border: 'ruled' },
} satisfies Record<string, Look>;

/** Number formats. The spreadsheet program shows them with its own user's separators. */
const FORMATS = {
  text: 'General',
  figure: 'General',
  grouped: '#,##0',
  money: '#,##0.00',
  factor: '0.000000',
  percent: '0.00##%',
  date: 'yyyy\\-mm\\-dd',
};

export type CellLook = keyof typeof LOOKS;
export type CellFormat = keyof typeof FORMATS;

const BODY_SIZE = 11;

export const fontSizeOf = (look: CellLook): number => (LOOKS[look] as Look).size ?? BODY_SIZE;

const looks: Look[] = Object.values(LOOKS);
const lookNames = Object.keys(LOOKS);
const formatNames = Object.keys(FORMATS);

/** Every look in every format, after the default style at 0. */
export const styleIndex = (look: CellLook, format: CellFormat): number =>
  1 + lookNames.indexOf(look) * formatNames.length + formatNames.indexOf(format);

const list = (tag: string, items: string[]) => `<${tag} count="${items.length}">${items.join('')}</${tag}>`;

/** The workbook's styles part, which xlsx cannot write beyond number formats. */
export function stylesPart(): string {
  const formatId = (code: string, j: number) => (code === 'General' ? 0 : 164 + j);
  const codes = Object.values(FORMATS);
  const formats = codes.flatMap((code, j) =>
    formatId(code, j) ? `<numFmt numFmtId="${formatId(code, j)}" formatCode="${code}"/>` : [],
  );
  const fonts = looks.map(
    ({ bold, size = BODY_SIZE, color = PALETTE.text }) =>
      `<font>${bold ? '<b/>' : ''}<sz val="${size}"/><color rgb="${argb(color)}"/><name val="Calibri"/><family val="2"/></font>`,
  );
  // The first two fills are reserved by the file format.
  const fills = [
    ...['none', 'gray125'].map((pattern) => `<fill><patternFill patternType="${pattern}"/></fill>`),
    ...looks.map(
      ({ fill = PALETTE.surface }) =>
        `<fill><patternFill patternType="solid"><fgColor rgb="${argb(fill)}"/></patternFill></fill>`,
    ),
  ];
  const borders = Object.values(BORDERS).map((edges) => `<border>${edges}<diagonal/></border>`);
  const styles = looks.flatMap(({ fill, border = 'none' }, i) =>
    codes.map(
      (code, j) =>
        `<xf numFmtId="${formatId(code, j)}" fontId="${i}" fillId="${fill ? i + 2 : 0}" borderId="${Object.keys(BORDERS).indexOf(border)}" xfId="0"` +
        ' applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
        `<alignment horizontal="${formatNames[j] === 'text' ? 'left' : 'right'}" vertical="top" wrapText="1" indent="1"/></xf>`,
    ),
  );
  const base = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>';
  return [
    '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>',
    '<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">',
    list('numFmts', formats),
    list('fonts', fonts),
    list('fills', fills),
    list('borders', borders),
    list('cellStyleXfs', [base]),
    list('cellXfs', [base, ...styles]),
    list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    '</styleSheet>',
  ].join('');
}
