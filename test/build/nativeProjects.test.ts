import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import packageJson from '../../package.json';

// No compiler reads these files in CI, so these tests catch what a first build would stop on.

const nativePaths = ['android/app/src', 'ios/Circletake'].flatMap(directory =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(path =>
    join(directory, path),
  ),
);
const xmlPaths = nativePaths.filter(path =>
  /\.(xml|plist|storyboard|entitlements|xcprivacy)$/.test(path),
);

function readText(path: string) {
  return readFileSync(path, 'utf8');
}

test('every XML file of the native projects is well formed', () => {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  expect(xmlPaths).toContain('ios/Circletake/Info.plist');
  for (const path of xmlPaths) {
    expect(
      () => parser.parseFromString(readText(path), 'text/xml'),
      path,
    ).not.toThrow();
  }
});

test('every Android resource that is referenced exists', () => {
  const xml = xmlPaths.map(readText).join('\n');
  const references = [...xml.matchAll(/[">]@(\w+)\/(?!abc_)(\w+)/g)];
  const missingReferences = references.filter(
    ([, type, name]) =>
      !xml.includes(`<${type} name="${name}"`) &&
      !nativePaths.some(path => path.match(`/${type}[^/]*/${name}\\.`)),
  );
  expect(references).not.toEqual([]);
  expect(missingReferences.map(([reference]) => reference)).toEqual([]);
});

test('the Xcode project compiles every source file, and names no missing file', () => {
  const project = readText('ios/Circletake.xcodeproj/project.pbxproj');
  for (const fileName of readdirSync('ios/Circletake')) {
    expect(project).toContain(
      /\.(swift|m)$/.test(fileName)
        ? `/* ${fileName} in Sources */,`
        : `path = Circletake/${fileName};`,
    );
  }
  for (const [, path] of project.matchAll(/[=] (Circletake\/[\w.]+);/g)) {
    expect(existsSync(`ios/${path}`), path).toBe(true);
  }
});

test.each([
  'src/device/phone/hardwareKeys.ts',
  'ios/Circletake/HardwareKeys.swift',
  'android/app/src/main/java/com/circletake/app/HardwareKeysModule.kt',
])('%s uses the shared name of the key event', path => {
  expect(readText(path)).toMatch(/['"]hardwareKeyPress['"]/);
});

test.each(readdirSync('patches'))('%s fits the installed package', fileName => {
  const [name, version] = fileName.replace('.patch', '').split('+');
  const canApply = (...flags: string[]) =>
    spawnSync('git', ['apply', '--check', ...flags, `patches/${fileName}`])
      .status === 0;

  expect(packageJson.dependencies[name]).toBe(version);
  // After `npm run ios` or `npm run android` the patch is already in place.
  expect(canApply() || canApply('--reverse')).toBe(true);
});
