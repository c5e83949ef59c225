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
