import { startTemporaryServer } from '../../test/support/temporaryServer';

export default function startApiServer() {
  return startTemporaryServer();
}
