// Faults in android/ and ios/ that would otherwise show only in a native build.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';

const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const readText = path => readFileSync(path, 'utf8');
const listMatches = (text, pattern) =>
  Array.from(text.matchAll(pattern), match => match.slice(1).join('/'));

const xcodeProject = readText('ios/Lintel.xcodeproj/project.pbxproj');
const infoPlist = readText('ios/Lintel/Info.plist');

test('every Android resource that is referenced exists', () => {
  const paths = readdirSync(ANDROID_SOURCE_DIRECTORY, { recursive: true });
  const xml = paths
    .filter(path => parse(path).ext === '.xml')
    .map(path => readText(join(ANDROID_SOURCE_DIRECTORY, path)))
    .join('');
  const resources = [
    ...listMatches(paths.join('\n'), /^res\/([a-z]+)[^/\n]*\/(\w+)/gm),
    ...listMatches(xml, /<(color|string|style) name="([\w.]+)"/g),
  ];
  // AppCompat provides the resources named abc_*.
  const references = listMatches(xml, /@([a-z]+)\/(?!abc_)([\w.]+)/g);

  expect(references).toContain('mipmap/ic_launcher');
  expect(resources).toEqual(expect.arrayContaining(references));
});

test('every file of the Xcode project exists', () => {
  const paths = listMatches(xcodeProject, /path = "?(Lintel\/[^";]+)/g);

  expect(paths).toContain('Lintel/PrivacyInfo.xcprivacy');
  expect(paths.filter(path => !existsSync(join('ios', path)))).toEqual([]);
});

test('Info.plist names the scene delegate that Expo provides', () => {
  const [className] = listMatches(
    infoPlist,
    /UISceneDelegateClassName<\/key>\s*<string>(\w+)/g,
  );

  expect(
    readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  ).toContain(`@objc(${className})`);
});

test('every iOS usage text has a French translation', () => {
  const pattern = /(NS\w+UsageDescription)/g;

  expect(
    listMatches(readText('ios/Lintel/fr.lproj/InfoPlist.strings'), pattern),
  ).toEqual(listMatches(infoPlist, pattern));
});

test('both native projects have the version in package.json', () => {
  const versions = new Set([
    ...listMatches(readText('android/app/build.gradle'), /versionName "(.+)"/g),
    ...listMatches(xcodeProject, /MARKETING_VERSION = (.+);/g),
  ]);

  expect([...versions]).toEqual([JSON.parse(readText('package.json')).version]);
});
