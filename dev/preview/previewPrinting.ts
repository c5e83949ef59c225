export function createPreviewPrinting() {
  return {};
}
