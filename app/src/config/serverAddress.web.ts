/** The server that serves the web app also serves its API. */
export const serverAddress = (): string => window.location.origin;
