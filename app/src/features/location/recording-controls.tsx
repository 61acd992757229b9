import type { LocationEvent } from '@steady/domain/entities/location';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalValue } from '../../data/local-values/use-local-value';
import { getReadValue } from '../../data/queries/read';
import { useWorkspace } from '../../data/session/session-context';
import { useSyncStatus, useUnsentRecords } from '../../data/sync/use-sync-state';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { ToggleField } from '../../ui/fields/toggle-field';
import { Panel } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { recordLocationEvent, type RecordingMode } from './location-history';
import { recordingProblemValue } from './use-recording-mode';

/** Comes before the system's prompt, so the person knows what they are agreeing to. */
function DisclosureSheet({ onAgree, onClose }: { onAgree: () => unknown; onClose: () => void }) {
  const { t } = useTranslation();
  const { recordsInBackground } = useDevice().location;
  return (
    <ConfirmSheet
      title={t('location.disclosure.title')}
      confirmLabel={t('location.disclosure.agree')}
      onConfirm={onAgree}
      onCancel={onClose}
    >
      <Text>{t(`location.disclosure.${recordsInBackground ? 'background' : 'foreground'}`)}</Text>
      <Text>{t('location.disclosure.sharing')}</Text>
      <Text>{t('location.disclosure.control')}</Text>
    </ConfirmSheet>
  );
}

function UnsentDecisionNotice() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const unsentRecords = getReadValue(useUnsentRecords()) ?? [];
  const isWaiting =
    status !== 'synced' && unsentRecords.some(({ entity }) => entity === 'locationEvent');
  return isWaiting && <Notice title={t('location.unsentTitle')} text={t('location.unsentText')} />;
}

export function RecordingControls({ mode }: { mode: RecordingMode }) {
  const { t } = useTranslation();
  const device = useDevice();
  const workspace = useWorkspace();
  const [problem, setProblem] = useLocalValue(recordingProblemValue);
  const [isDisclosureOpen, setIsDisclosureOpen] = useState(false);
  const { openSettings } = device.links;

  async function recordDecision(kind: LocationEvent['kind']): Promise<void> {
    setProblem(null);
    await recordLocationEvent(workspace, device, kind);
  }

  async function enableRecording(): Promise<void> {
    const access = await device.location.requestAccess();
    if (access === 'granted') await recordDecision('enabled');
    else setProblem(access);
    setIsDisclosureOpen(false);
  }

  return (
    <>
      <Panel gap={4} style={{ paddingVertical: 8 }}>
        <ToggleField
          label={t('location.toggle')}
          hint={t(`location.modeHints.${mode}`)}
          value={mode !== 'off'}
          onChange={(isOn) => (isOn ? setIsDisclosureOpen(true) : recordDecision('disabled'))}
        />
        {mode === 'otherDevice' && (
          <Button
            size="small"
            label={t('location.useThisDevice')}
            onPress={() => setIsDisclosureOpen(true)}
            style={{ marginBottom: 8 }}
          />
        )}
      </Panel>
      {problem && (
        <Notice title={t('location.problemTitle')} text={t(`location.problems.${problem}`)}>
          {openSettings && (
            <Button size="small" label={t('location.openSettings')} onPress={openSettings} />
          )}
        </Notice>
      )}
      <UnsentDecisionNotice />
      {isDisclosureOpen && (
        <DisclosureSheet onAgree={enableRecording} onClose={() => setIsDisclosureOpen(false)} />
      )}
    </>
  );
}
