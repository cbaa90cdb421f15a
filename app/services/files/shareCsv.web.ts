/** Safari asks before it downloads, and needs the address until it is answered. */
const KEEP_ADDRESS_MS = 60_000;

export async function shareCsv(name: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
