/** How long anyone is kept waiting: for an `answer`, and for the `transfer` of a file or a photo. */
export const PATIENCE_MS = { answer: 20_000, transfer: 60_000 };

/** Whether a failure is the connection's, and so no word from the server. */
export const gotNoAnswer = (error) => ["unreachable", "unconfirmed"].includes(error?.reason);
