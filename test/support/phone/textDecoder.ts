// A phone has no Buffer. Beside Node's, this package takes Expo's UTF-8 decoder for a complete one.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const decoders = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return decoders;
});
