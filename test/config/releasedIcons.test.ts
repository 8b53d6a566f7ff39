import { dirname } from 'node:path';
import ts from 'typescript';
import { GLYPHS, glyphsFor } from '../../scripts/glyphs';

const ICON_COUNT = Object.keys(GLYPHS).length;
const released = glyphsFor('src');

/** Words that Paper's source quotes for other reasons. */
const NOT_ICONS =
  `alert android blur card chip contain function image label link margin menu opacity radio react resize
  solid tab text update video web wrap`.split(/\s+/);

/** All the words that `wordsAt` finds at the nodes of some files. */
function wordsIn(files, wordsAt) {
  const words = new Set();
  const visit = (node) => {
    for (const word of wordsAt(node)) words.add(word);
    node.forEachChild(visit);
  };
  files.forEach(visit);
  return [...words];
}

test('a release holds every icon that the types let the app name, also by joining words', () => {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { options, fileNames } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'] },
    ts.sys,
    process.cwd(),
  );
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const valuesOf = (type) => (type.types ?? [type]).flatMap((member) => member.value ?? []);
  const isAnyIcon = (type) => type?.types?.length >= ICON_COUNT;

  const named = wordsIn(
    fileNames.map((name) => program.getSourceFile(name)),
    (node) => {
      if (!ts.isExpression(node) || !isAnyIcon(checker.getContextualType(node))) return [];
      const type = checker.getTypeAtLocation(node);
      return isAnyIcon(type) ? [] : valuesOf(type);
    },
  );

  expect(named).toEqual(expect.arrayContaining(['excavator', 'arrow-down']));
  expect(named.filter((name) => !released[name])).toEqual([]);
});

test('a release holds every icon that Paper draws unasked', () => {
  const files = ts.sys
    .readDirectory(dirname(require.resolve('react-native-paper')), ['.js', '.tsx'])
    .map((name) => ts.createSourceFile(name, ts.sys.readFile(name), ts.ScriptTarget.Latest));

  const quoted = wordsIn(files, (node) => (ts.isStringLiteralLike(node) ? [node.text] : [])).filter((word) =>
    Object.hasOwn(GLYPHS, word),
  );

  expect(quoted).toContain('page-first');
  expect(quoted.filter((name) => !released[name] && !NOT_ICONS.includes(name))).toEqual([]);
});
