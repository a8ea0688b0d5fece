// Checks of android/ and ios/ for mistakes that otherwise appear only in a build or on a phone.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const readText = filePath => readFileSync(filePath, 'utf8');

const listMatches = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, ...groups]) => groups.join('/'));

/** Returns names such as "color/accent". A file's own name is a resource of its directory's type. */
const listDefinedResources = filePath => {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  return type === 'values'
    ? listMatches(readText(filePath), /<(\w+) name="(\w+)"/g)
    : [`${type}/${path.parse(filePath).name}`];
};

const listAndroidResourceErrors = () => {
  const filePaths = readdirSync(ANDROID_SOURCE_DIRECTORY, { recursive: true })
    .filter(name => path.extname(name) !== '')
    .map(name => path.join(ANDROID_SOURCE_DIRECTORY, name));
  const definedResources = new Set(filePaths.flatMap(listDefinedResources));

  // AppCompat defines the names that start with abc_.
  return filePaths
    .filter(filePath => filePath.endsWith('.xml'))
    .flatMap(filePath =>
      listMatches(readText(filePath), /@(\w+)\/(?!abc_)(\w+)/g)
        .filter(resource => !definedResources.has(resource))
        .map(resource => `${filePath} refers to undefined @${resource}`),
    );
};

const listFontErrors = () =>
  readdirSync('assets/fonts')
    .filter(name => !readText('ios/Waypost/Info.plist').includes(name))
    .map(name => `UIAppFonts in Info.plist lacks fonts/${name}`);

const listServerAddressErrors = () => {
  const url = new URL(JSON.parse(readText('app.json')).apiBaseUrl);
  const [passkeyDomain] = listMatches(
    readText('ios/Waypost.xcconfig'),
    /^WAYPOST_PASSKEY_DOMAIN *= *(\S+)/gm,
  );

  return [
    url.protocol !== 'https:' && `apiBaseUrl=${url} must use https`,
    passkeyDomain !== url.hostname &&
      `WAYPOST_PASSKEY_DOMAIN=${passkeyDomain} is not the host of apiBaseUrl=${url}`,
  ].filter(Boolean);
};

export const checkNativeProjects = () => {
  const errors = [
    ...listAndroidResourceErrors(),
    ...listFontErrors(),
    ...listServerAddressErrors(),
  ];
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  console.log('native projects: passed');
};
