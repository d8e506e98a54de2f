import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';

const require = createRequire(new URL('../frontend/', import.meta.url));
const ICON_SETS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const range = (first, last) =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

/** What people type in names and addresses. Any other script is drawn in the system's font. */
const TYPED = [
  range(0x20, 0x17f),
  // Yoruba's tone marks stand over dotted letters, which Unicode can only write as combining marks.
  '\u0300\u0301\u0302\u0303\u0304\u0307\u0308\u030c\u0323\u0329',
  'ẸẹỌọṢṣǸǹḾḿ ỊịỤụṄṅ ƁɓƊɗƘƙƳƴʼ ƐɛƆɔƎǝ',
  '₦€–—‘’“”•…−\u202f',
].join('');
// What browsers apply unasked, and tabular figures. Inter's many alternative letters are left out.
const FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

/** Any quoted word that is an icon's name counts, and brings its outline, whose name the tab bar puts together. */
function iconsNamedIn(source) {
  const quoted = new Set(source.match(/(?<=['"`])[a-z-]+(?=['"`])/g));
  const named = Object.entries(require(`${ICON_SETS}/glyphmaps/Ionicons.json`)).filter(
    ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
  );
  return String.fromCodePoint(...named.map(([, codePoint]) => codePoint));
}

/** Writes the fonts that the app's `source` uses to `folder`, under their own names, with only the glyphs it needs. */
export async function subsetFonts(source, folder) {
  async function write(font, text) {
    const whole = fs.readFileSync(require.resolve(font));
    fs.writeFileSync(path.join(folder, path.basename(font)), await subsetFont(whole, text, { keepFeatures: FEATURES }));
  }
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(folder, { recursive: true });
  const letters = [...new Set(TYPED + source)].join('');
  for (const [face, weight] of source.matchAll(/@expo-google-fonts\/inter\/(\w+)/g))
    await write(`${face}/Inter_${weight}.ttf`, letters);
  await write(`${ICON_SETS}/Fonts/Ionicons.ttf`, iconsNamedIn(source));
}
