export default function PushPermissionBanner() {
  return null;
}
