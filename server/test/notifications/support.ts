import { randomUUID } from 'node:crypto';
import type { TestClient } from '../support/clients.ts';
import type { TestApp } from '../support/testApp.ts';

/** Returns the registered token. */
export async function registerDevice(client: TestClient, token: string = randomUUID()) {
  await client.request('PUT', '/me/push-device', { token, platform: 'ios' });
  return token;
}

/** Sorted by name, because the injected clock gives them one `createdAt`. */
export async function listTemplates(client: TestClient): Promise<string[]> {
  const notifications: { content: { template: string } }[] = await client.getItems('notifications');
  return notifications.map(({ content }) => content.template).sort();
}

/** Without invitations. Newest first. */
export function listHostEmails({ emails }: TestApp, emailAddress: string) {
  return emails.filter(({ to, subject }) => to === emailAddress && !subject.startsWith('Join'));
}
