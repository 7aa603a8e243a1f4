import { readdirSync, readFileSync } from 'node:fs';

function findAll(path: string, pattern: RegExp) {
  return [...readFileSync(path, 'utf8').matchAll(pattern)].map((match) => match[1]).sort();
}

it('registers every font file with iOS', () => {
  const fontFiles = readdirSync('src/assets/fonts').filter((name) => name.endsWith('.ttf'));

  const registeredFiles = findAll('ios/Rahle/Info.plist', /<string>fonts\/(.+)<\/string>/g);

  expect(registeredFiles).toEqual(fontFiles.sort());
});

it.each(['tr', 'en'])('translates every iOS usage text into %s', (language) => {
  const usageKeys = findAll('ios/Rahle/Info.plist', /<key>(\w+UsageDescription)<\/key>/g);

  const translatedKeys = findAll(
    `ios/Rahle/${language}.lproj/InfoPlist.strings`,
    /^"(\w+)" = ".+";$/gm,
  );

  expect(translatedKeys).toEqual(usageKeys);
});

it('compiles every Swift file into the iOS app', () => {
  const swiftFiles = readdirSync('ios/Rahle').filter((name) => name.endsWith('.swift'));

  const compiledFiles = findAll(
    'ios/Rahle.xcodeproj/project.pbxproj',
    /(\w+\.swift) in Sources \*\/,/g,
  );

  expect(compiledFiles).toEqual(swiftFiles.sort());
});
