import { spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { describe, expect, onTestFinished, test } from 'vitest';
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

const project = readText('ios/Circletake.xcodeproj/project.pbxproj');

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

test('the Xcode project defines each of its object ids exactly once', () => {
  const definedIds = project.match(/(?<=^\t\t)[\dA-F]{24}\b/gm);
  const usedIds = new Set(project.match(/\b[\dA-F]{24}\b/g));
  expect([...definedIds].sort()).toEqual([...usedIds].sort());
});

test("Info.plist lets native-stack's screens control the status bar", () => {
  expect(readText('ios/Circletake/Info.plist')).toMatch(
    /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/,
  );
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

describe("Xcode's patch check", () => {
  const patchPaths = readdirSync('patches').map(name => `patches/${name}`);
  const [, quotedScript] = project.match(
    /name = "Check patches";[^}]*shellScript = (".*");/,
  );

  /** Runs the build phase on a copy of the patched files, inside another repository. */
  function runBuildPhase(appliedPaths: string[]) {
    const repository = mkdtempSync(join(tmpdir(), 'patches-'));
    onTestFinished(() => rmSync(repository, { recursive: true }));
    const cwd = join(repository, 'my app');
    const sourcePaths = patchPaths
      .flatMap(path => readText(path).match(/(?<=^\+\+\+ b\/).*/gm))
      .filter(existsSync);
    for (const path of [...patchPaths, ...sourcePaths]) {
      cpSync(path, join(cwd, path));
    }
    mkdirSync(join(cwd, 'ios'));
    // After `npm run ios` or `npm run android` the copied files are already patched.
    spawnSync('git', ['apply', '--reverse', ...patchPaths], { cwd });
    spawnSync('git', ['apply', ...appliedPaths], { cwd });
    spawnSync('git', ['init', repository]);
    return spawnSync('sh', ['-c', JSON.parse(quotedScript)], {
      env: { ...process.env, SRCROOT: join(cwd, 'ios') },
      encoding: 'utf8',
    });
  }

  test('passes when every patch is applied', () => {
    expect(runBuildPhase(patchPaths).status).toBe(0);
  });

  test.each(patchPaths)('stops the build without %s', missingPath => {
    const { status, stderr } = runBuildPhase(
      patchPaths.filter(path => path !== missingPath),
    );
    expect(status).toBe(1);
    expect(stderr).toMatch(/^error: .*`npx patch-package`/m);
  });
});
