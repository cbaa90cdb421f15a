import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteIfThere, exportFolder } from './folders';

/** Opens the share sheet. The file stays until the next export, since Android's apps read it after the sheet closes. */
export async function shareCsv(name: string, content: string): Promise<void> {
  const folder = exportFolder();
  deleteIfThere(folder);
  folder.create();
  const file = new File(folder, name);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}
