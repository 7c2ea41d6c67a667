import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runPackageCommand } from '../package-command';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'index.ts', 'assets', 'modules', 'plugins'];

/** Generates android/ and ios/ in outputDirectory, because prebuild also edits package.json. */
export function generateNativeProject(repositoryRoot: string, outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(repositoryRoot, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runPackageCommand(['expo', 'prebuild', '--no-install'], outputDirectory);
}
