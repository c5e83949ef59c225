export default function RollCallBanner() {
  return null;
}
