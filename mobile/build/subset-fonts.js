const { mkdir, readFile, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const subsetFont = require('subset-font');

const OUTPUT_DIRECTORY = join(__dirname, '../assets/fonts');
const LICENCE_NAME_IDS = [13, 14];
const WEIGHT_NAMES = ['400Regular', '600SemiBold', '700Bold'];
// The Latin alphabets of Europe, punctuation and the euro sign. Other text uses the system font.
const CODE_POINT_RANGES = [
  [0x20, 0x17f],
  [0x218, 0x21b],
  [0x1e9e, 0x1e9e],
  [0x2010, 0x203a],
  [0x20ac, 0x20ac],
];

function listCharacters([first, last]) {
  return Array.from({ length: last - first + 1 }, (_, index) =>
    String.fromCodePoint(first + index),
  );
}

/** Writes the Inter files that phones bundle. */
module.exports = async function subsetFonts() {
  const characters = CODE_POINT_RANGES.flatMap(listCharacters).join('');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const weightName of WEIGHT_NAMES) {
    const fileName = `Inter_${weightName}.ttf`;
    const font = await readFile(
      require.resolve(`@expo-google-fonts/inter/${weightName}/${fileName}`),
    );
    await writeFile(
      join(OUTPUT_DIRECTORY, fileName),
      await subsetFont(font, characters, { preserveNameIds: LICENCE_NAME_IDS }),
    );
  }
};
