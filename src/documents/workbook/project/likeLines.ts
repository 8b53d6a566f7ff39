import { strToU8, type Zip, type ZipInputFile } from 'fflate';
import { joinedRemainder, remainderOf } from './crc32';

// The format is DEFLATE with its fixed codes: RFC 1951, sections 3.2.5 and 3.2.6.
const [SHORTEST_COPY, LONGEST_COPY, FARTHEST_COPY] = [3, 257, 32_768];
const [ONLY_BLOCK, END_OF_BLOCK] = [0b011, 0b0000000];
const DEFLATED = 8;
/** How many different pieces are remembered for one place in a line. */
const MOST_REMEMBERED = 64;

/** Bits in the order of writing, times 32, plus how many they are. */
type Code = number;

/** A symbol's own bits go highest first, and any extra ones lowest first. */
function codeOf(symbol: number, width: number, extra = 0, extraWidth = 0): Code {
  let bits = extra;
  for (let i = 0; i < width; i++) bits = (bits << 1) | ((symbol >> i) & 1);
  return (bits << 5) | (width + extraWidth);
}

/** Lengths and distances are a range and a place in it. Ranges double in size after each 2 ^ `pace` of them. */
function ranged(value: number, pace: number) {
  const width = Math.max(0, 31 - Math.clz32(value) - pace);
  return [(width << pace) + (value >> width), value & ((1 << width) - 1), width] as const;
}

const BYTE_CODES = Array.from({ length: 256 }, (_, byte) =>
  byte < 144 ? codeOf(48 + byte, 8) : codeOf(256 + byte, 9),
);

const LENGTH_CODES = Array.from({ length: LONGEST_COPY - SHORTEST_COPY + 1 }, (_, value) => {
  const [range, ...extra] = ranged(value, 2);
  return range < 23 ? codeOf(1 + range, 7, ...extra) : codeOf(169 + range, 8, ...extra);
});

const DISTANCE_CODES = new Int32Array(FARTHEST_COPY + 1);

function distanceCode(distance: number): Code {
  const [range, ...extra] = ranged(distance - 1, 1);
  return codeOf(range, 5, ...extra);
}

interface Piece {
  text: string | number;
  bytes: Uint8Array;
  length: number;
  remainder: number;
  /** Where it last stood in the file. */
  at: number;
}

function pieceOf(text: Piece['text'], remembered: Map<Piece['text'], Piece>): Piece {
  let piece = remembered.get(text);
  if (piece) return piece;
  if (remembered.size === MOST_REMEMBERED) remembered.clear();
  const bytes = strToU8(String(text));
  piece = { text, bytes, length: bytes.length, remainder: remainderOf(bytes), at: -FARTHEST_COPY - 1 };
  remembered.set(text, piece);
  return piece;
}

/**
 * Adds to an archive a file whose lines are much alike. A line is given in pieces, and a piece that lately stood
 * in the same place of another line is written as a copy of that one, without its bytes being read again. fflate
 * searches at every byte, which without JIT takes five times as long as all the rest of a project's workbook.
 */
export function addLikeLines(zip: Zip, filename: string) {
  const file: ZipInputFile = { filename, compression: DEFLATED, size: 0, crc: 0 };
  zip.add(file);
  const above: Piece[] = [];
  const remembered: Map<Piece['text'], Piece>[] = [];
  let output: number[] = [];
  let [bits, bitCount] = [ONLY_BLOCK, 3];
  let remainderSoFar = ~0;

  function put(code: Code) {
    bits |= (code >> 5) << bitCount;
    for (bitCount += code & 31; bitCount >= 8; bitCount -= 8, bits >>= 8) output.push(bits & 255);
  }

  function copy(length: number, distance: number) {
    for (let left = length, taken; left > 0; left -= taken) {
      taken = left > LONGEST_COPY ? LONGEST_COPY - SHORTEST_COPY : left;
      put(LENGTH_CODES[taken - SHORTEST_COPY]!);
      put((DISTANCE_CODES[distance] ||= distanceCode(distance)));
    }
  }

  function send(isLast: boolean) {
    file.ondata!(null, new Uint8Array(output), isLast);
    output = [];
  }

  function write(line: readonly Piece['text'][]): void {
    let { size } = file;
    let remainder = remainderSoFar;
    let copied = 0;
    let distance = 0;
    for (let i = 0; i < line.length; i++) {
      const text = line[i]!;
      if (text === '') continue;
      let piece = above[i];
      if (piece?.text !== text) piece = above[i] = pieceOf(text, (remembered[i] ??= new Map()));
      const { length } = piece;
      const back = size - piece.at;
      if (back !== distance) {
        if (copied > 0) copy(copied, distance);
        copied = 0;
        distance = length >= SHORTEST_COPY && back <= FARTHEST_COPY ? back : 0;
      }
      if (distance > 0) copied += length;
      else for (let j = 0; j < length; j++) put(BYTE_CODES[piece.bytes[j]!]!);
      piece.at = size;
      size += length;
      remainder = joinedRemainder(remainder, piece.remainder, length);
    }
    copy(copied, distance);
    file.size = size;
    remainderSoFar = remainder;
    send(false);
  }

  function end(): void {
    put(codeOf(END_OF_BLOCK, 7));
    if (bitCount > 0) output.push(bits);
    file.crc = ~remainderSoFar;
    send(true);
  }

  return { write, end };
}
