/** The server serves the web build too, so the two share an address. */
export const SERVER_URL = window.location.origin;
