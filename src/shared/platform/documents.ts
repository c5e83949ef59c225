export type Documents = object;

export function createDeviceDocuments(): Documents {
  return {};
}
