const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs');
const path = require('node:path');

const MOODS = [1, 2, 3, 4, 5];

/** The watch target's Info.plist lists these under UIAppFonts. */
const FONT_MODULES = [
  '@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf',
  '@expo-google-fonts/dm-sans/600SemiBold/DMSans_600SemiBold.ttf',
  '@expo-google-fonts/fraunces/500Medium/Fraunces_500Medium.ttf',
];

function copyIntoDirectory(filePath, directory) {
  fs.cpSync(filePath, path.join(directory, path.basename(filePath)));
}

function writeVectorImageSet(svgPath, imageSetDirectory) {
  const contents = {
    images: [{ filename: path.basename(svgPath), idiom: 'universal' }],
    info: { author: 'expo', version: 1 },
    properties: { 'preserves-vector-representation': true },
  };
  copyIntoDirectory(svgPath, imageSetDirectory);
  fs.writeFileSync(path.join(imageSetDirectory, 'Contents.json'), JSON.stringify(contents));
}

/**
 * Copies the phone's mood artwork and fonts into `targetDirectory` during prebuild. The `images`
 * option of @bacons/apple-targets is not used because it rasterizes an SVG at 1x only.
 */
module.exports = function withWatchAssets(config, { targetDirectory }) {
  return withDangerousMod(config, [
    'ios',
    (modConfig) => {
      for (const mood of MOODS) {
        writeVectorImageSet(
          path.join(modConfig.modRequest.projectRoot, `assets/art/mood-${mood}.svg`),
          path.join(targetDirectory, `Assets.xcassets/moodArtwork${mood}.imageset`),
        );
      }
      for (const fontModule of FONT_MODULES) {
        copyIntoDirectory(require.resolve(fontModule), path.join(targetDirectory, 'Fonts'));
      }
      return modConfig;
    },
  ]);
};
