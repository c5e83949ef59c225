export type Printing = object;

export function createDevicePrinting(): Printing {
  return {};
}
