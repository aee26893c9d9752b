import { Directory, File, Paths } from 'expo-file-system';

/**
 * Returns a path for a file that another app will read, and deletes the previous such file.
 * Deleting it any earlier is unsafe: on Android the receiver reads after the share sheet closes.
 */
export function prepareOutgoingFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'outgoing');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}
