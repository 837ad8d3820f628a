// Rewrites the icons and launch logos in android/ and ios/: `npx tsx scripts/drawArtwork.ts`.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { LOGO_CIRCLE_PATH, LOGO_PLAY_PATH } from '../src/shared/ui/logoPaths';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Circletake/Images.xcassets';

interface LogoColors {
  circle: string;
  play: string;
}

const ICON_BACKGROUND = '#101113';
const ON_DARK: LogoColors = { circle: '#62a8ff', play: '#f2f3f5' };
const ON_LIGHT: LogoColors = { circle: '#0b63ce', play: '#12151a' };
const MONOCHROME: LogoColors = { circle: '#ffffff', play: '#ffffff' };

const LAUNCHER_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
// Launchers may mask an adaptive icon down to a circle of 66 of its 108 dp.
const ADAPTIVE_LOGO_SCALE = 0.52;

function writeArtwork(path: string, content: string | Buffer): void {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function drawSvg(
  { circle, play }: LogoColors,
  size: number,
  scale = 1,
  background = '',
): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 48 48">${background}
  <g transform="translate(24 24) scale(${scale}) translate(-24 -24)">
    <path d="${LOGO_CIRCLE_PATH}" fill="none" stroke="${circle}" stroke-width="3.5" stroke-linecap="round"/>
    <path d="${LOGO_PLAY_PATH}" fill="${play}" stroke="${play}" stroke-width="2" stroke-linejoin="round"/>
  </g>
</svg>
`;
}

function drawVectorDrawable(
  { circle, play }: LogoColors,
  sizeDp: number,
  scale = 1,
): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="48" android:viewportHeight="48">
    <group android:pivotX="24" android:pivotY="24" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:pathData="${LOGO_CIRCLE_PATH}"
            android:strokeColor="${circle}" android:strokeWidth="3.5" android:strokeLineCap="round" />
        <path android:pathData="${LOGO_PLAY_PATH}" android:fillColor="${play}"
            android:strokeColor="${play}" android:strokeWidth="2" android:strokeLineJoin="round" />
    </group>
</vector>
`;
}

function renderIcon(
  size: number,
  cornerRadius: number,
): ReturnType<typeof sharp> {
  const background = `<rect width="48" height="48" rx="${cornerRadius}" fill="${ICON_BACKGROUND}"/>`;
  return sharp(Buffer.from(drawSvg(ON_DARK, size, 0.78, background))).png();
}

const VECTOR_FILES = {
  [`${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`]:
    drawVectorDrawable(ON_DARK, 108, ADAPTIVE_LOGO_SCALE),
  [`${ANDROID_RESOURCES}/drawable/ic_notification.xml`]: drawVectorDrawable(
    MONOCHROME,
    24,
  ),
  [`${ANDROID_RESOURCES}/drawable/launch_logo.xml`]: drawVectorDrawable(
    ON_LIGHT,
    96,
  ),
  [`${ANDROID_RESOURCES}/drawable-night/launch_logo.xml`]: drawVectorDrawable(
    ON_DARK,
    96,
  ),
  [`${IOS_ASSETS}/LaunchLogo.imageset/light.svg`]: drawSvg(ON_LIGHT, 96),
  [`${IOS_ASSETS}/LaunchLogo.imageset/dark.svg`]: drawSvg(ON_DARK, 96),
};

for (const [path, content] of Object.entries(VECTOR_FILES)) {
  writeArtwork(path, content);
}
// Android 7 has no adaptive icons.
for (const [density, size] of Object.entries(LAUNCHER_SIZES)) {
  await renderIcon(size, 10).toFile(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
  );
}
// The App Store refuses an icon with an alpha channel.
await renderIcon(1024, 0)
  .removeAlpha()
  .toFile(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`);
