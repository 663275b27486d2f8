const PACKAGE_DIRECTORY = /^.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Maps the name of each npm package among `modulePaths` to its directory. */
export function findBundledPackages(modulePaths: string[]): Map<string, string> {
  const directoriesByName = new Map<string, string>();
  for (const modulePath of modulePaths) {
    const [directory, name] = PACKAGE_DIRECTORY.exec(modulePath) ?? [];
    if (directory && name) directoriesByName.set(name, directory);
  }
  return directoriesByName;
}
