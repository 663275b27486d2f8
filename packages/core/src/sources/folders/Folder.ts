export interface Folder {
  id: string;
  displayName: string;
  bookmark: string;
  /** See `OpenedDirectory.location`. */
  location: string;
  lastScanAt: string | null;
}
