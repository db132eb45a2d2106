/** The server serves the web app itself. */
export const SERVER_URL: string = location.origin;
