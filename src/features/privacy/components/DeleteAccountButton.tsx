export default function DeleteAccountButton() {
  return null;
}
