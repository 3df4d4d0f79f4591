import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { LANGUAGES } from '../../src/i18n/language';
import { comparePermissions, IOS_USAGE_DESCRIPTIONS } from './allowed-permissions';

const { getAllEntitlementsPaths, getPBXProjectPath, getSourceRoot } = IOSConfig.Paths;

/** expo-dev-launcher adds this key, and this build phase that deletes it from a release build. */
const DEV_LAUNCHER_KEY = 'NSLocalNetworkUsageDescription';
const DEV_LAUNCHER_BUILD_PHASE = 'Strip Local Network Keys for Release';

function readPlistKeys(path: string): string[] {
  return Object.keys(plist.parse(readFileSync(path, 'utf8')) as object);
}

function listReleaseInfoKeys(projectDirectory: string): string[] {
  const keys = readPlistKeys(join(getSourceRoot(projectDirectory), 'Info.plist'));
  const xcodeProject = readFileSync(getPBXProjectPath(projectDirectory), 'utf8');
  return xcodeProject.includes(DEV_LAUNCHER_BUILD_PHASE)
    ? keys.filter((key) => key !== DEV_LAUNCHER_KEY)
    : keys;
}

function listTranslationProblems(projectDirectory: string): string[] {
  const supportingDirectory = join(getSourceRoot(projectDirectory), 'Supporting');
  return LANGUAGES.flatMap((language) => {
    const path = join(supportingDirectory, `${language}.lproj`, 'InfoPlist.strings');
    const translations = readFileSync(path, 'utf8');
    return Object.keys(IOS_USAGE_DESCRIPTIONS)
      .filter((key) => !new RegExp(`^${key} = "[^"]+";$`, 'm').test(translations))
      .map((key) => `${key} has no valid text in assets/locales/${language}.json`);
  });
}

/** The app uses no background mode and no entitlement. */
export function listIosProblems(projectDirectory: string): string[] {
  const requestedKeys = [
    ...listReleaseInfoKeys(projectDirectory).filter(
      (key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes',
    ),
    ...getAllEntitlementsPaths(projectDirectory).flatMap(readPlistKeys),
  ];
  return [
    ...comparePermissions(requestedKeys, IOS_USAGE_DESCRIPTIONS),
    ...listTranslationProblems(projectDirectory),
  ];
}
