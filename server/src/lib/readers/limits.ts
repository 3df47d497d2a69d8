export const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  fileBytes: 50 * MEGABYTE,
  /** A workbook is a zip archive. This bounds its content. */
  unpackedBytes: 100 * MEGABYTE,
  cells: 10_000_000,
  rows: 2_000_000,
  /** In one statistical file, empty ones included. */
  observations: 2_000_000,
  /** Past this many, problems are counted and not listed. */
  problems: 10_000,
  heapBytes: 1024 * MEGABYTE,
  seconds: 120,
} as const;
