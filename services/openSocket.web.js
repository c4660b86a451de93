// A browser cannot set headers here, and a token in the address would reach logs.
export const openSocket = (url, token) => new WebSocket(url, token);
