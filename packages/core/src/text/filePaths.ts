// Paths here are slash-separated and relative to a source. The root is the empty string.

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

/** Returns the file name without its extension. */
export function getBaseName(path: string): string {
  const fileName = getFileName(path);
  const dotIndex = fileName.lastIndexOf('.');
  return dotIndex > 0 ? fileName.slice(0, dotIndex) : fileName;
}

/** Returns the lowercase extension without its dot, or '' when there is none. */
export function getExtension(path: string): string {
  return getFileName(path)
    .slice(getBaseName(path).length + 1)
    .toLowerCase();
}

/** True when `path` equals `directoryPath` or is a descendant of it. */
export function isPathWithin(path: string, directoryPath: string): boolean {
  return directoryPath === '' || path === directoryPath || path.startsWith(`${directoryPath}/`);
}
