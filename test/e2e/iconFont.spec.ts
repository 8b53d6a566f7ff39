import { readdirSync, readFileSync } from 'node:fs';
import { glyphsFor } from '../../scripts/glyphs';
import { expect, test } from './fixtures';

test('a release has one small font, which draws each of its icons as the whole font does', async ({
  app,
}) => {
  const whole = readFileSync(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const fonts = readdirSync('dist/web', { recursive: true }).filter((name) => name.endsWith('.ttf'));
  expect(fonts).toHaveLength(1);
  expect(readFileSync(`dist/web/${fonts[0]}`).length).toBeLessThan(whole.length / 10);

  const glyphs = glyphsFor('src');
  const plus = app.page.getByText(String.fromCodePoint(glyphs.plus)).first();
  const unlike = await plus.evaluate(
    async (icon, [codes, base64]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      document.fonts.add(await new FontFace('whole', bytes).load());
      const picture = (family, code) => {
        const pen = document.createElement('canvas').getContext('2d');
        pen.font = `64px ${family}`;
        pen.fillText(String.fromCodePoint(code), 10, 80);
        return pen.canvas.toDataURL();
      };
      const { fontFamily } = getComputedStyle(icon);
      return Object.keys(codes).filter(
        (name) => picture(fontFamily, codes[name]) !== picture('whole', codes[name]),
      );
    },
    [glyphs, whole.toString('base64')],
  );
  expect(unlike).toEqual([]);
});
