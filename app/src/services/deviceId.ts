import uuid from 'react-native-uuid';

/** Browsers have it; the phone gets it from react-native-get-random-values. */
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

/** The id is the only credential, and uuid's own bytes are `Math.random`'s. */
export const createDeviceId = (): string =>
  uuid.v4({ random: Array.from(crypto.getRandomValues(new Uint8Array(16))) });
