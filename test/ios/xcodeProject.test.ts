import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'fast-plist';
import fs from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../app.json';
import { version } from '../../package.json';
import { listProjectFiles, readProjectFile, resolveProjectPath } from './projectFiles';

const PNG_WIDTH_OFFSET = 16;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const { objects, rootObject } = parseProject(
  readProjectFile('ios/Rackside.xcodeproj/project.pbxproj'),
);
const infoPlist = parsePlist(readProjectFile('ios/Rackside/Info.plist'));
const fontNames = listProjectFiles('src/assets/fonts', '.ttf');

/** Returns the ID and project-relative path of each file in the group tree below `id`. */
function listFileReferences(id, parentPath) {
  const { path: ownPath = '', sourceTree, children } = objects[id];
  if (sourceTree !== '<group>') {
    return [];
  }
  const fullPath = path.join(parentPath, ownPath);
  return children?.flatMap(childId => listFileReferences(childId, fullPath)) ?? [[id, fullPath]];
}

const pathsById = new Map(listFileReferences(objects[rootObject].mainGroup, 'ios'));

function findObject(isa) {
  return Object.values(objects).find(object => object.isa === isa);
}

function listBuildPhasePaths(isa) {
  return findObject(isa).files.map(id => pathsById.get(objects[id].fileRef));
}

test('references only files that exist', () => {
  const missingPaths = [...pathsById.values()].filter(
    filePath => !filePath.startsWith('ios/Pods/') && !fs.existsSync(resolveProjectPath(filePath)),
  );

  expect(missingPaths).toEqual([]);
});

test('compiles every Swift file of the app', () => {
  expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(
    listProjectFiles('ios/Rackside', '.swift').map(name => `ios/Rackside/${name}`),
  );
});

test('bundles the assets, launch screen, privacy manifest and fonts', () => {
  expect(listBuildPhasePaths('PBXResourcesBuildPhase').sort()).toEqual([
    'ios/Rackside/Images.xcassets',
    'ios/Rackside/LaunchScreen.storyboard',
    'ios/Rackside/PrivacyInfo.xcprivacy',
    ...fontNames.map(name => `src/assets/fonts/${name}`),
  ]);
});

describe.each(['Debug', 'Release'])('%s configuration', configurationName => {
  const { buildConfigurations } = objects[findObject('PBXNativeTarget').buildConfigurationList];
  const { buildSettings } = buildConfigurations
    .map(id => objects[id])
    .find(({ name }) => name === configurationName);

  test('has the version of package.json', () => {
    expect(buildSettings.MARKETING_VERSION).toBe(version);
  });

  test('targets iPhone and iPad', () => {
    expect(buildSettings.TARGETED_DEVICE_FAMILY).toBe('1,2');
  });

  test('is entitled to CloudKit and to broadcasts', () => {
    expect(parsePlist(readProjectFile('ios', buildSettings.CODE_SIGN_ENTITLEMENTS))).toEqual({
      'com.apple.developer.icloud-container-identifiers': [expect.stringMatching(/^iCloud\./)],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.networking.multicast': true,
    });
  });
});

describe('Info.plist', () => {
  test('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontNames);
  });

  test('names the scene delegate', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  test('meets the conditions for iPad multitasking', () => {
    expect(new Set(infoPlist['UISupportedInterfaceOrientations~ipad']).size).toBe(4);
    expect(infoPlist.UIRequiresFullScreen).toBeUndefined();
  });

  test.each([
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('explains %s', key => {
    expect(infoPlist[key]).toContain('Rackside');
  });

  test('shows downloads in the Files app', () => {
    expect(infoPlist).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  test('keeps the database out of the Files app', () => {
    expect(infoPlist.RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
  });

  test('allows plain HTTP only on the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

test('declares no tracking and no collected data', () => {
  expect(parsePlist(readProjectFile('ios/Rackside/PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Rackside/SceneDelegate.swift')).toContain(
    `withModuleName: "${appName}"`,
  );
});

test('has the opaque 1024-pixel icon that the App Store requires', () => {
  const iconDirectory = 'ios/Rackside/Images.xcassets/AppIcon.appiconset';
  const [{ filename }] = JSON.parse(readProjectFile(iconDirectory, 'Contents.json')).images;

  const icon = fs.readFileSync(resolveProjectPath(iconDirectory, filename));

  expect(icon.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1024);
  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
