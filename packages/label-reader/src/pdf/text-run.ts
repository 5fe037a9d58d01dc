/** Words that stand close together on one line. `y` is the line's middle and grows down the page; any unit serves. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

// Each is about twice what a crowded page has. They bound the work on a map or a data dump.
const MAX_PAGE_CHARACTERS = 30_000;
const MAX_PAGE_RUNS = 3000;
const MAX_ROW_RUNS = 60;
const MAX_RUN_CHARACTERS = 500;

function withinBounds<Run extends TextRun>(runs: Run[]): Run[] {
  let room = MAX_PAGE_CHARACTERS;
  return runs
    .slice(0, MAX_PAGE_RUNS)
    .filter(
      ({ text }) =>
        text.length <= MAX_RUN_CHARACTERS && (room -= text.length) >= 0,
    );
}

/** A page's runs that stand side by side, top to bottom and then left to right. */
export function groupRows<Run extends TextRun>(runs: Run[]): Run[][] {
  const rows: Run[][] = [];
  for (const run of withinBounds(runs).sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    if (row && fitsRow(row, run)) row.push(run);
    else rows.push([run]);
  }
  return rows.map(row => row.sort((a, b) => a.x - b.x));
}

function fitsRow(row: TextRun[], run: TextRun): boolean {
  return (
    row.length < MAX_ROW_RUNS &&
    row.some(
      other => run.y - other.y < 0.5 * Math.min(run.height, other.height),
    ) &&
    row.every(
      other =>
        overlap(run, other) <
        Math.min(1.5 * run.height, 0.6 * Math.min(run.width, other.width)),
    )
  );
}

/** How far two spans share the same part of the page's width; negative for the gap between them. */
export function overlap(
  a: Pick<TextRun, 'x' | 'width'>,
  b: Pick<TextRun, 'x' | 'width'>,
): number {
  return Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
}

export function rowText(row: TextRun[]): string {
  return row.map(run => run.text).join(' ');
}
