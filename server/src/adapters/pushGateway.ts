import type { Config } from '../config.ts';
import type { PushService } from '../modules/push/pushService.ts';

export function createPushGateway(config: Config): PushService | null {
  return config.PUSH_GATEWAY_URL ? {} : null;
}
