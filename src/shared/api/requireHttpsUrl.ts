export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://'))
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, not "${apiUrl ?? ''}"`);
  return apiUrl;
}
