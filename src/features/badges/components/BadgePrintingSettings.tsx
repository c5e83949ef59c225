export default function BadgePrintingSettings() {
  return null;
}
