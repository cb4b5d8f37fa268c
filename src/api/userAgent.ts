export function formatUserAgent(appVersion: string, contactUrl?: string): string {
  const contact = contactUrl?.trim();
  return contact ? `Pinyon/${appVersion} (${contact})` : `Pinyon/${appVersion}`;
}
