/** The device id travels in every request, so it never goes unencrypted. */
export function releaseApiUrl(address: string | undefined): string {
  if (address && /^https:\/\/[^\s/]\S*$/i.test(address)) return address;
  throw new Error('API_URL in app/.env must be an https:// address');
}
