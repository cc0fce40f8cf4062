// Generates the iOS and Android projects in a scratch folder, and checks their icons and permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR, EXPO_CLI, EXPO_ENV } from './expo';

// Inside the app's folder, so that its packages are found.
const project = join(APP_DIR, 'dist/prebuild');
const read = (file: string) => readFileSync(join(project, file), 'utf8');
const namesIn = (text: string, pattern: RegExp) => [...text.matchAll(pattern)].map(([, name]) => name).sort();

rmSync(project, { recursive: true, force: true });
try {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'locales']) {
    cpSync(join(APP_DIR, name), join(project, name), { recursive: true });
  }
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...EXPO_ENV, CI: '1' },
    stdio: 'inherit',
  });

  const android = namesIn(read('android/app/src/main/AndroidManifest.xml'), /android\.permission\.(\w+)"\/>/g);
  const ios = namesIn(read('ios/IngredientScanner/Info.plist'), /<key>NS(\w+)UsageDescription/g);
  assert.deepEqual({ android, ios }, { android: ['CAMERA', 'INTERNET', 'VIBRATE'], ios: ['Camera', 'PhotoLibrary'] });

  // Without an icon of ours, Android would have no adaptive one, and iOS a blank square of a few kilobytes.
  assert(existsSync(join(project, 'android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')));
  const sizeOf = (file: string) => statSync(join(project, file)).size;
  const iosIcon = 'ios/IngredientScanner/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png';
  assert(sizeOf(iosIcon) > sizeOf('assets/icon.png') / 2, 'The iOS icon is blank.');
  console.log(`The projects have our icon. Android asks for ${android.join(', ')}, and iOS for ${ios.join(', ')}.`);
} finally {
  rmSync(project, { recursive: true, force: true });
}
