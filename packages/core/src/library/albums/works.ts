const COLON = /: |：/;
/** Matches the second colon of "Beethoven: Symphony No. 5: III. Scherzo: Allegro". */
const COLON_BEFORE_MOVEMENT_NUMBER = /: (?=(?:[IVXL]+[a-z]?|\d+)\. )/;
const LEADING_SEPARATOR = /^\s*(?::|：|- |– |— )\s*/;

export interface WorkTags {
  title: string;
  work: string | null;
  movement: string | null;
}

export interface WorkTitles {
  title: string;
  movementTitle: string;
}

/** Adjacent tracks that are movements of one work. */
export interface Work {
  title: string;
  startIndex: number;
  trackCount: number;
  movementTitles: string[];
}

function splitAtColon(title: string, colonPattern: RegExp): WorkTitles | null {
  const colon = colonPattern.exec(title);
  if (!colon) return null;
  const titles = {
    title: title.slice(0, colon.index).trim(),
    movementTitle: title.slice(colon.index + 1).trim(),
  };
  return titles.title && titles.movementTitle ? titles : null;
}

/** Splits a title such as "Suite: II. Gigue", and returns null for any other. */
export function splitNumberedMovement(title: string): WorkTitles | null {
  return splitAtColon(title, COLON_BEFORE_MOVEMENT_NUMBER);
}

function splitTitle(title: string): WorkTitles | null {
  return splitNumberedMovement(title) ?? splitAtColon(title, COLON);
}

function getMovementTitle(title: string, work: string, movement: string | null): string {
  if (!title.includes(work)) return movement && !title.includes(movement) ? movement : title;
  // The title is preferred to the movement tag, which omits the movement's number.
  const remainder = title.slice(title.indexOf(work) + work.length);
  if (LEADING_SEPARATOR.test(remainder)) return remainder.replace(LEADING_SEPARATOR, '') || title;
  return splitTitle(title)?.movementTitle ?? movement ?? title;
}

/** Returns the work that a track may belong to: its work tag, else its title before a colon. */
export function getWork({ title, work, movement }: WorkTags): WorkTitles | null {
  if (work === null) return splitTitle(title);
  return { title: work, movementTitle: getMovementTitle(title, work, movement) };
}

/** Returns each run of at least two `tracks` with the same work. `tracks` are in album order. */
export function findWorks(tracks: readonly WorkTags[]): Work[] {
  const runs: Work[] = [];
  for (const [index, track] of tracks.entries()) {
    const titles = getWork(track);
    if (!titles) continue;
    const { title, movementTitle } = titles;
    const run = runs.at(-1);
    if (run?.title === title && run.startIndex + run.trackCount === index) {
      run.trackCount++;
      run.movementTitles.push(movementTitle);
    } else runs.push({ title, startIndex: index, trackCount: 1, movementTitles: [movementTitle] });
  }
  return runs.filter((run) => run.trackCount > 1);
}
