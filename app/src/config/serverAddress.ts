/** The API's address on a phone, fixed at build time. Health data travels over HTTPS alone outside development. */
export function serverAddress(): string {
  const address: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof address !== 'string' || !address) throw new Error('This build has no server: set EXPO_PUBLIC_API_URL.');
  if (!__DEV__ && !/^https:\/\//i.test(address)) throw new Error('EXPO_PUBLIC_API_URL must start with https://.');
  return address;
}
