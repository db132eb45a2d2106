/** The server serves the web app itself. */
export const SERVER_URL = location.origin;
