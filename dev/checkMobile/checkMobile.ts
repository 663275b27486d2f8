// Checks everything about the phone builds that needs neither Xcode nor the Android SDK.
import { mkdirSync, rmSync } from 'node:fs';
import { checkBundles } from './checkBundles';
import { checkHermesGlobals } from './checkHermesGlobals';
import { checkAutolinking, checkCodegen } from './checkNativeModules';
import { checkAndroidProject, checkIosProject, checkStoreListing } from './checkProjectFiles';
import { OUTPUT_DIRECTORY } from './mobileTools';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

if (process.argv.includes('--release')) await checkStoreListing();
await checkAndroidProject();
await checkIosProject();
await checkAutolinking();
await checkCodegen();
await checkBundles();
await checkHermesGlobals();
