import { HOUR_MS } from '@steady/domain/time/clock';
import MapPin from '@lucide/icons/icons/map-pin';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { getReadValue } from '../../data/queries/read';
import { useWorkspace } from '../../data/session/session-context';
import { useDevice } from '../../device/device-context';
import { Banner } from '../../ui/banner';
import { purgeLocationPoints, type RecordingMode } from './location-history';
import {
  recordingProblemValue,
  useRecordingMode,
  type RecordingProblem,
} from './use-recording-mode';

/** Applies `mode` again on each resume, because a reboot or a revoked permission ends updates. */
function useLocationUpdates(mode: RecordingMode | undefined): void {
  const { t } = useTranslation();
  const { location, system } = useDevice();
  const { localValues } = useWorkspace();

  useEffect(() => {
    if (mode === undefined) return;
    if (mode !== 'thisDevice') {
      // If this fails, the task stops the updates when the next batch arrives.
      location.stopUpdates().catch(() => undefined);
      return;
    }

    async function startUpdates(): Promise<RecordingProblem | null> {
      const access = await location.getAccess();
      if (access !== 'granted') return access;
      await location.startUpdates({
        title: t('location.indicator.thisDevice'),
        body: t('location.serviceNotice'),
      });
      return null;
    }

    function handleResume(): void {
      void startUpdates()
        .catch((): RecordingProblem => 'startFailed')
        .then((problem) => localValues.set(recordingProblemValue, problem));
    }

    handleResume();
    return system.onResume(handleResume);
  }, [mode, location, system, localValues, t]);
}

/** Purges at launch, hourly, and when a "delete history" arrives from another device. */
function useLocationPurge(): void {
  const workspace = useWorkspace();
  useEffect(() => {
    function purgePoints(): void {
      // If storage fails, the next run tries again.
      purgeLocationPoints(workspace).catch(() => undefined);
    }
    purgePoints();
    const timer = setInterval(purgePoints, HOUR_MS);
    const unsubscribe = workspace.records.subscribe(({ entities, source }) => {
      if (source === 'sync' && entities.has('locationEvent')) purgePoints();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [workspace]);
}

/** Keeps the system's updates consistent with the owner's choice, and shows that on every screen. */
export function LocationRecorder() {
  const { t } = useTranslation();
  const mode = getReadValue(useRecordingMode());
  const [problem] = useLocalValue(recordingProblemValue);
  useLocationUpdates(mode);
  useLocationPurge();

  if (mode === undefined || mode === 'off') return null;
  if (mode === 'thisDevice' && problem) {
    return <Banner icon={MapPin} text={t('location.indicator.blocked')} />;
  }
  return <Banner icon={MapPin} tone="calmTint" text={t(`location.indicator.${mode}`)} />;
}
