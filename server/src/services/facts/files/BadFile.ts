/** A file that is refused. The message tells the operator why. */
export class BadFile extends Error {}
