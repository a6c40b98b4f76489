/** One row of a CSV, or one GeoJSON feature. */
export interface SourceRecord {
  /** Such as "line 12", for the operator to find it by. */
  where: string;
  /** Under the file's own column or property names. */
  values: Record<string, string>;
  /** Only a feature has one. */
  geometry?: unknown;
  /** Why it could not be read, if so. */
  fault?: string;
}

/** Leaves one record out. The message is the reason, under which the report counts it. */
export class Skip extends Error {}

/** Reports a part of a record that could not be used, while the rest of it is. */
export type LeaveOut = (what: string) => void;
