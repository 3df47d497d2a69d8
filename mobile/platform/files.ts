import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutgoingFile {
  name: string;
  type: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Writes the file to the cache, and opens the share sheet. */
export async function shareFile({ name, type, content, encoding }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType: type });
}
