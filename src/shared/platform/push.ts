export type PushService = object;

export function createDevicePush(): PushService {
  return {};
}
