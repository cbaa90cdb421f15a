import { useEffect } from 'react';
import { useDevice } from '@/stores/device';
import { readPhoto, type Reading, stopReading, usePhoto } from '@/stores/photo';

/** The reading of the current photo. It goes on by itself when the network returns, and ends with the screen. */
export function usePhotoReading(): Reading {
  const reading = usePhoto((photo) => photo.reading);
  const waiting = reading.status === 'error' && reading.code === 'offline';

  useEffect(() => {
    if (waiting) return useDevice.subscribe(({ online }) => online && void readPhoto());
  }, [waiting]);
  useEffect(() => stopReading, []);

  return reading;
}
