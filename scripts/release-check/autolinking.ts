import { runPackageCommand } from '../package-command';

interface ExpoModules<Module> {
  readonly modules: readonly (Module & { readonly packageName: string })[];
}

interface AndroidModule {
  readonly projects: readonly { sourceDir: string; modules: { classifier: string }[] }[];
}

interface AppleModule {
  readonly modules: readonly { class: string }[];
}

interface ReactNativeConfig {
  readonly dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

export interface LinkedLibraries {
  readonly packageNames: readonly string[];
  readonly androidDirectories: readonly string[];
  readonly moduleClassNames: readonly string[];
}

export function resolveLinkedLibraries(repositoryRoot: string): LinkedLibraries {
  function runAutolinking(command: string, platform: string): unknown {
    const commandArguments = ['expo-modules-autolinking', command, '-p', platform, '--json'];
    return JSON.parse(runPackageCommand(commandArguments, repositoryRoot));
  }
  const android = runAutolinking('resolve', 'android') as ExpoModules<AndroidModule>;
  const apple = runAutolinking('resolve', 'apple') as ExpoModules<AppleModule>;
  const reactNative = runAutolinking('react-native-config', 'android') as ReactNativeConfig;

  const androidProjects = android.modules.flatMap(({ projects }) => projects);
  return {
    packageNames: [...android.modules, ...apple.modules].map(({ packageName }) => packageName),
    androidDirectories: [
      ...androidProjects.map(({ sourceDir }) => sourceDir),
      ...Object.values(reactNative.dependencies).flatMap(
        ({ platforms }) => platforms.android?.sourceDir ?? [],
      ),
    ],
    moduleClassNames: [
      ...androidProjects.flatMap(({ modules }) => modules.map(({ classifier }) => classifier)),
      ...apple.modules.flatMap(({ modules }) => modules.map((module) => module.class)),
    ],
  };
}
