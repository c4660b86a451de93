import { authHeaders } from './ApiService';

export const openSocket = (url, token) => new WebSocket(url, [], { headers: authHeaders(token) });
