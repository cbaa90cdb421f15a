/** Rows written with commas between them, each a headword followed by its forms. */
export function formTable(rows: string): Map<string, string[]> {
  return new Map(
    rows.split(',').map((row) => {
      const [headword, ...forms] = row.trim().split(/\s+/);
      return [headword, forms];
    }),
  );
}
