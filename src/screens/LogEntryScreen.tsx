import { useRef, useState } from 'react';

import { LeaveGuard } from '../components/forms/LeaveGuard';
import { ConditionsSummary } from '../components/log/ConditionsSummary';
import { ThresholdList } from '../components/profiles/ThresholdList';
import { NoteField } from '../components/report/NoteField';
import { ReportPreview, type ReportPreviewHandle } from '../components/report/ReportPreview';
import { ShareButtons } from '../components/report/ShareButtons';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { DestructiveRow } from '../components/ui/DestructiveRow';
import { StackHeader } from '../components/ui/Header';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import type { RootScreenProps } from '../core/routes';
import { useAction } from '../hooks/useAction';
import { useLogEntry, useLogSnapshot } from '../hooks/useLog';
import { useRuntime } from '../hooks/useRuntime';
import { useI18n } from '../i18n/I18nContext';
import { deleteLogEntry, updateLogEntry } from '../store/logActions';
import { RADIUS } from '../theme/tokens';

export function LogEntryScreen({ route, navigation }: RootScreenProps<'LogEntry'>) {
  const { t, formatDateTime } = useI18n();
  const { stores, services } = useRuntime();
  const { entryId } = route.params;
  const entry = useLogEntry(entryId);
  const report = useLogSnapshot(entryId);
  const previewRef = useRef<ReportPreviewHandle>(null);
  const [noteText, setNoteText] = useState(entry?.note ?? '');
  const note = noteText.trim() || null;
  const [saveNote, isSavingNote] = useAction(() => updateLogEntry(stores, entryId, { note }));
  if (!entry) return null;

  async function removeEntry() {
    await deleteLogEntry(stores, entryId);
    navigation.popTo('Tabs');
  }

  return (
    <ScrollScreen
      header={<StackHeader title={entry.fieldName} />}
      footer={
        report && (
          <ShareButtons
            report={report}
            previewRef={previewRef}
            onShare={(share) => services.sharing.shareImage(share)}
          />
        )
      }
    >
      <RowGroup title={t('log.sharedAt', { time: formatDateTime(entry.sharedAt, entry.zone) })}>
        <Row
          icon="clipboard-outline"
          label={t('application.title')}
          description={entry.application.product ?? t('application.hint')}
          onPress={() => navigation.navigate('ApplicationRecord', { entryId })}
        />
      </RowGroup>
      <NoteField value={noteText} onChange={setNoteText} />
      {note !== entry.note && (
        <Button
          variant="secondary"
          label={t('log.saveNote')}
          isBusy={isSavingNote}
          onPress={saveNote}
        />
      )}
      {report === undefined && <Skeleton height={480} radius={RADIUS.md} />}
      {report === null && <Banner icon="document-outline" message={t('log.snapshotUnreadable')} />}
      {report && (
        <>
          <ReportPreview
            ref={previewRef}
            report={report}
            note={note}
            application={entry.application}
          />
          <ThresholdList rules={report.rules} />
          <ConditionsSummary rules={report.rules} />
        </>
      )}
      <RowGroup>
        <DestructiveRow
          label={t('log.delete')}
          message={t('log.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={removeEntry}
        />
      </RowGroup>
      <LeaveGuard isDirty={note !== entry.note} />
    </ScrollScreen>
  );
}
