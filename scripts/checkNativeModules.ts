import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { xor } from 'es-toolkit';
import packageJson from '../package.json' with { type: 'json' };
import { PLATFORMS, runReactNative, type Platform } from './runReactNative';

type LinkedPackages = Record<string, { platforms: Record<Platform, unknown> }>;

const FIREBASE_FILES: Record<Platform, string> = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

function listNativePackages(platform: Platform): string[] {
  const hasFirebase = existsSync(FIREBASE_FILES[platform]);
  return Object.keys(packageJson.dependencies)
    .filter(name => hasFirebase || !name.startsWith('@react-native-firebase/'))
    .filter(
      name =>
        name !== 'react-native' &&
        readdirSync(join('node_modules', name)).some(fileName =>
          fileName.endsWith('.podspec'),
        ),
    );
}

function checkAutolinking(
  platform: Platform,
  linkedPackages: LinkedPackages,
): void {
  const linkedNames = Object.keys(linkedPackages).filter(
    name => linkedPackages[name]?.platforms[platform],
  );
  const mismatchedNames = xor(linkedNames, listNativePackages(platform));
  if (mismatchedNames.length > 0) {
    throw new Error(
      `Autolinking for ${platform} wrongly includes or omits ${mismatchedNames.join(', ')}`,
    );
  }
  console.log(`${platform}: ${linkedNames.length} native packages autolink`);
}

async function checkCodegen(
  platform: Platform,
  outputDirectory: string,
): Promise<void> {
  await runReactNative('codegen', { platform, outputPath: outputDirectory });
  const generatedNames = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).map(path => basename(path));

  for (const name of listNativePackages(platform)) {
    const { codegenConfig } = JSON.parse(
      readFileSync(join('node_modules', name, 'package.json'), 'utf8'),
    );
    const needsCodegen = codegenConfig && !codegenConfig.includesGeneratedCode;
    if (needsCodegen && !generatedNames.includes(`${codegenConfig.name}.h`)) {
      throw new Error(`Codegen for ${platform} wrote no header for ${name}`);
    }
  }
  console.log(`${platform}: codegen passes`);
}

export async function checkNativeModules(
  outputDirectory: string,
): Promise<void> {
  const { dependencies } = JSON.parse(await runReactNative('config'));
  for (const platform of PLATFORMS) {
    checkAutolinking(platform, dependencies);
    await checkCodegen(platform, join(outputDirectory, platform, 'codegen'));
  }
}
