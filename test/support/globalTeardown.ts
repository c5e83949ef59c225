export default function stopServer() {
  return globalThis.stopTemporaryServer();
}
