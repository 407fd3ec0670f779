/** Fired on `window` for a tapped push, with the push's data as its detail. */
export const PUSH_OPEN_EVENT = 'pushopen';
