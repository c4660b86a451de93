import { SocketService } from './SocketService';

/** What runs while the gate is open. Each starts when called and returns the function that stops it. */
export const memberServices = [
  // The socket comes last, so that the others hear it open.
  SocketService.start,
];
