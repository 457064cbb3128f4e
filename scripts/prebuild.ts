import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, REPOSITORY_ROOT, runPackageCommand } from './commands';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'src/theme',
  'targets',
];

interface ExpoModules {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

export interface LinkedPackage {
  name: string;
  /** The package's Gradle projects. Empty for iOS. */
  androidDirectories: string[];
}

/** Generates ios/ and android/ in a temporary copy of the project, and returns its path. */
export function generateNativeProjects(appleTeamId: string): string {
  const projectDirectory = createTemporaryDirectory();
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  const modulesDirectory = path.join(REPOSITORY_ROOT, 'node_modules');
  symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'));
  // Without --template, prebuild may download the template that the expo package already holds.
  const templatePath = path.join(modulesDirectory, 'expo/template.tgz');
  runPackageCommand(
    'expo',
    ['prebuild', '--no-install', '--template', templatePath],
    projectDirectory,
    { APPLE_TEAM_ID: appleTeamId },
  );
  return projectDirectory;
}

/** Returns the Expo modules and React Native libraries that a build for `platform` links. */
export function listLinkedPackages(platform: 'ios' | 'android'): LinkedPackage[] {
  function runAutolinking<Result>(command: string): Result {
    const commandArguments = [command, '--platform', platform, '--json'];
    return JSON.parse(
      runPackageCommand('expo-modules-autolinking', commandArguments, REPOSITORY_ROOT),
    );
  }
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config');
  return [
    ...modules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map((project) => project.sourceDir),
    })),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}
