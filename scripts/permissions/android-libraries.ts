import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import MAVEN_PERMISSIONS from './maven-permissions.json';

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking(command: 'resolve' | 'react-native-config'): unknown {
  const cliPath = require.resolve('expo/bin/autolinking');
  const cliArguments = [cliPath, command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
}

/** Lists the Gradle project of each package that a build links. */
export function listLibraryDirectories(): string[] {
  const { modules } = runAutolinking('resolve') as ExpoModules;
  const { dependencies } = runAutolinking('react-native-config') as ReactNativeConfig;
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

/** Only Gradle downloads Maven artifacts, so this covers those that MAVEN_PERMISSIONS lists. */
export function listMavenPermissions(libraryDirectory: string): string[] {
  const buildScript = ['build.gradle', 'build.gradle.kts']
    .map((name) => join(libraryDirectory, name))
    .filter((path) => existsSync(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
  return Object.entries(MAVEN_PERMISSIONS)
    .filter(([artifactPrefix]) => buildScript.includes(artifactPrefix))
    .flatMap(([, permissions]) => permissions);
}
