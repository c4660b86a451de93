import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';

import { watchConnection } from '../services/ConnectionService';
import { deviceFiles } from '../services/media/deviceFiles';
import { memberServices } from '../services/memberServices';
import { refresh } from '../services/QueryService';
import { SessionService } from '../services/SessionService';
import { useSessionStore } from '../stores/sessionStore';
import { useAccountQuery } from './useAccount';

/** Starts the app, and says where the member stands: `signedOut`, the server's gate, or null until that is known. */
export function useGate() {
  const { restored, token } = useSessionStore();
  const ready = !useIsRestoring() && restored;
  const account = useAccountQuery();
  const gate = ready && (token ? account.data?.gate : 'signedOut');

  useEffect(() => {
    deviceFiles.clearLeftovers();
    SessionService.restore();
    return watchConnection();
  }, []);

  useEffect(() => {
    if (ready) refresh('me');
  }, [ready]);

  useEffect(() => {
    if (gate !== 'open') return;
    let stops = [];
    // In a later task, so that the first screen is painted without waiting for them.
    const starting = setTimeout(() => (stops = memberServices.map((start) => start())));
    return () => {
      clearTimeout(starting);
      stops.forEach((stop) => stop());
    };
  }, [gate]);

  return { ready, gate: gate || null, account };
}
