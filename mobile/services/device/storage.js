import AsyncStorage from '@react-native-async-storage/async-storage';

// Android can't read back a row over about 2 MB, and a character takes up to three bytes.
const PIECE_LENGTH = 400_000;
const PIECE_MARK = '\u241F';

const pieceKeys = (key, count) =>
  Array.from({ length: count }, (_, index) => `${key}${PIECE_MARK}${index}`);

const pieceCount = async (key) => Number(await AsyncStorage.getItem(key));

async function read(key) {
  const count = await pieceCount(key);
  if (!count) return null;
  const pieces = await AsyncStorage.multiGet(pieceKeys(key, count));
  return JSON.parse(pieces.map(([, piece]) => piece).join(''));
}

function split(text) {
  const pieces = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PIECE_LENGTH;
    // Half of a surrogate pair would not survive being stored.
    if (text.codePointAt(end - 1) > 0xffff) end += 1;
    pieces.push(text.slice(start, end));
  }
  return pieces;
}

async function write(key, value) {
  const pieces = split(JSON.stringify(value));
  const keys = pieceKeys(key, Math.max(pieces.length, await pieceCount(key)));
  await AsyncStorage.multiSet([
    [key, String(pieces.length)],
    ...pieces.map((piece, index) => [keys[index], piece]),
  ]);
  if (keys.length > pieces.length) await AsyncStorage.multiRemove(keys.slice(pieces.length));
}

async function removeWhere(matches) {
  const keys = await AsyncStorage.getAllKeys();
  const doomed = keys.filter((key) => matches(key.split(PIECE_MARK)[0]));
  if (doomed.length) await AsyncStorage.multiRemove(doomed);
}

// Each operation takes several calls, so they run one at a time, in the order asked.
let last = Promise.resolve();
const inTurn = (work) => {
  const result = last.then(work);
  last = result.catch(() => {});
  return result;
};

/** JSON values of any size. A value that can't be read counts as absent. */
export const storage = {
  get: (key) => inTurn(() => read(key)).catch(() => null),
  set: (key, value) => inTurn(() => write(key, value)),
  remove: (key) => inTurn(() => removeWhere((candidate) => candidate === key)),
  keys: async () => (await AsyncStorage.getAllKeys()).filter((key) => !key.includes(PIECE_MARK)),
  removeWhere: (matches) => inTurn(() => removeWhere(matches)),
};
