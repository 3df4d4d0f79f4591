import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { listAndroidProblems } from './permissions/check-android';
import { listIosProblems } from './permissions/check-ios';

// Fails unless a store build would request exactly what permissions/allowed-permissions.ts lists.

const PREBUILD_INPUTS = ['app.config.js', 'assets', 'package.json', 'scripts'];

/** Prebuilds a copy of the project, because `expo prebuild` may rewrite package.json. */
function generateNativeProjects(outputDirectory: string): void {
  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(outputDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

async function checkPermissions(): Promise<void> {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'check-permissions-'));
  try {
    generateNativeProjects(projectDirectory);
    const problems = [
      ...(await listAndroidProblems(projectDirectory)).map((problem) => `Android: ${problem}`),
      ...listIosProblems(projectDirectory).map((problem) => `iOS: ${problem}`),
    ];
    if (problems.length > 0) throw new Error(problems.join('\n'));
    console.log('The Android and iOS projects request only the permissions that the app uses.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkPermissions();
