const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const subsetFont = require('subset-font');

const ICON_SET = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_FONT = `${ICON_SET}/Fonts/MaterialCommunityIcons.ttf`;
const ICON_GLYPHS = `${ICON_SET}/glyphmaps/MaterialCommunityIcons.json`;
const TEXT_FONTS = ['400Regular', '500Medium', '700Bold'].map(
  (weight) => `@expo-google-fonts/roboto/${weight}/Roboto_${weight}.ttf`,
);

/** Latin with its accents, punctuation, currencies and signs. A browser draws the rest in its own font. */
const TEXT_RANGES = [
  [0x20, 0x36f],
  [0x1e00, 0x1eff],
  [0x2000, 0x22ff],
];

const QUOTED_WORD = /(?<=['"`])[\w-]+(?=['"`])/g;

function readSources(folder) {
  return fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => /(?<!\.spec)\.tsx?$/.test(name))
    .map((name) => fs.readFileSync(path.join(folder, name), 'utf8'));
}

/** Every icon whose name stands in quotes anywhere in `sources`, and its outlined twin. */
function pickGlyphs({ glyphs, sources }) {
  const words = new Set(
    sources.flatMap((source) => source.match(QUOTED_WORD) ?? []),
  );
  return Object.fromEntries(
    Object.entries(glyphs).filter(
      ([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')),
    ),
  );
}

function cutFont({ font, codePoints }) {
  return subsetFont(
    fs.readFileSync(require.resolve(font)),
    String.fromCodePoint(...codePoints),
  );
}

/**
 * Writes cut-down copies of the fonts and the icons' names into `outputFolder`.
 * @returns {Promise<Map<string, string>>} The path of each copy, by the path of its original.
 */
async function trimFonts({ sourceFolders, outputFolder }) {
  const glyphs = pickGlyphs({
    glyphs: require(ICON_GLYPHS),
    sources: sourceFolders.flatMap(readSources),
  });
  const letters = TEXT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, step) => first + step),
  );
  const contents = {
    [ICON_GLYPHS]: JSON.stringify(glyphs),
    [ICON_FONT]: await cutFont({
      font: ICON_FONT,
      codePoints: Object.values(glyphs),
    }),
  };
  for (const font of TEXT_FONTS)
    contents[font] = await cutFont({ font, codePoints: letters });

  fs.mkdirSync(outputFolder, { recursive: true });
  const copies = new Map();
  for (const [original, content] of Object.entries(contents)) {
    const copy = path.join(outputFolder, path.basename(original));
    // Renamed into place, as the web and phone exports may run at once.
    const unfinished = `${copy}.${randomUUID()}`;
    fs.writeFileSync(unfinished, content);
    fs.renameSync(unfinished, copy);
    copies.set(require.resolve(original), copy);
  }
  return copies;
}

module.exports = { pickGlyphs, trimFonts };
