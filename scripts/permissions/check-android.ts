import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ANDROID_PERMISSIONS, comparePermissions } from './allowed-permissions';
import { listLibraryDirectories, listMavenPermissions } from './android-libraries';

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type PermissionAttributes = AndroidConfig.Manifest.ManifestUsesPermission['$'];

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** A store build merges these source sets, and not `debug`. */
const SOURCE_SETS = ['main', 'release'];

function readManifests(gradleDirectory: string): Promise<Manifest[]> {
  const paths = SOURCE_SETS.map((name) =>
    join(gradleDirectory, 'src', name, 'AndroidManifest.xml'),
  );
  return Promise.all(paths.filter((path) => existsSync(path)).map(readAndroidManifestAsync));
}

function listPermissionElements({ manifest }: Manifest): PermissionAttributes[] {
  return [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []]
    .flat()
    .map((element) => element.$);
}

/** Follows Android's manifest merger: the union of all manifests, less what the app removes. */
async function listMergedPermissions(appManifests: Manifest[]): Promise<string[]> {
  const libraryDirectories = listLibraryDirectories();
  const libraryManifests = (await Promise.all(libraryDirectories.map(readManifests))).flat();
  const declaredNames = [...appManifests, ...libraryManifests]
    .flatMap(listPermissionElements)
    .map((attributes) => attributes['android:name']);
  const removedNames = appManifests
    .flatMap(listPermissionElements)
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  return [...declaredNames, ...libraryDirectories.flatMap(listMavenPermissions)].filter(
    (name) => !removedNames.includes(name),
  );
}

export async function listAndroidProblems(projectDirectory: string): Promise<string[]> {
  const appManifests = await readManifests(join(projectDirectory, 'android', 'app'));
  const permissionNames = await listMergedPermissions(appManifests);
  const problems = comparePermissions(permissionNames, ANDROID_PERMISSIONS);
  if (getMainApplicationOrThrow(appManifests[0]).$['android:allowBackup'] !== 'false')
    problems.push('android:allowBackup is not "false"');
  return problems;
}
