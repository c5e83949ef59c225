import type { Directory, File } from 'expo-file-system';

interface FilePart {
  uri: string;
  name: string;
  type: string;
}

/** A multipart body with one file, which React Native's XMLHttpRequest reads from disk. */
export function createFileBody(fieldName: string, part: FilePart): FormData {
  const body = new FormData();
  // The DOM's FormData type does not describe React Native's file part.
  body.append(fieldName, part as unknown as Blob);
  return body;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
