export interface Column {
  title: string;
  /** Its share of the page's width, relative to the other columns. */
  width: number;
  align?: 'right';
}

/** What the printer can draw on numbered letter pages, from top to bottom. */
export interface Drawing {
  title(text: string, subtitle?: string): void;
  heading(text: string): void;
  note(text: string): void;
  /** Labels and values. Empty values are left out. */
  fields(pairs: [label: string, value: string | null | undefined][]): void;
  /** Begins a table. Its header repeats on each page. */
  header(columns: Column[]): void;
  row(cells: string[]): void;
  /** The path of a JPEG or PNG, drawn no taller than `height` points. */
  image(file: string, options: { caption: string; height: number }): void;
  /** Leaves a gap, or turns the page where a title and `height` points under it would not fit. */
  newSection(height?: number): void;
}

/** A call of one of those, as a line of the script that the printer is given. */
export type Step = {
  [Name in keyof Drawing]: [Name, ...Parameters<Drawing[Name]>];
}[keyof Drawing];

export interface PrintJob {
  title: string;
  /** A file with a `Step` on each line, as JSON. */
  scriptPath: string;
  outPath: string;
}
