import { useMemo, useRef, useState } from 'react';

import { ForecastBanner } from '../components/forecast/ForecastBanner';
import { LeaveGuard } from '../components/forms/LeaveGuard';
import { NoteField } from '../components/report/NoteField';
import { ReportPreview, type ReportPreviewHandle } from '../components/report/ReportPreview';
import { ShareButtons } from '../components/report/ShareButtons';
import { StackHeader } from '../components/ui/Header';
import { ScrollScreen } from '../components/ui/Screen';
import type { RootScreenProps } from '../core/routes';
import type { ImageShare } from '../core/sharing';
import type { Field } from '../domain/field';
import { createDayReport } from '../domain/report';
import { useFieldForecast } from '../hooks/useForecast';
import { useRuntime } from '../hooks/useRuntime';
import { useFields, useProfile, useTierLimits } from '../hooks/useStores';
import { useToast } from '../hooks/useToast';
import { useI18n } from '../i18n/I18nContext';
import { shareAndLogReport } from '../store/logActions';

function FieldReport({ field, localDay }: { field: Field; localDay: number }) {
  const { t } = useI18n();
  const { stores, services } = useRuntime();
  const { hasDecisionLog } = useTierLimits();
  const showToast = useToast();
  const forecast = useFieldForecast(field);
  const profile = useProfile(field.profileId);
  const previewRef = useRef<ReportPreviewHandle>(null);
  const [noteText, setNoteText] = useState('');
  const report = useMemo(
    () => forecast && createDayReport(field, profile, forecast, localDay),
    [field, profile, forecast, localDay],
  );
  const note = noteText.trim() || null;
  /** What was last shared from this screen. Sending it to a second person is not a second decision. */
  const [sharedCard, setSharedCard] = useState<{ report: typeof report; note: string | null }>({
    report: null,
    note: null,
  });
  if (!forecast || !report) return null;

  async function shareReport(share: ImageShare) {
    const isNewCard = sharedCard.report !== report || sharedCard.note !== note;
    if (report && hasDecisionLog && isNewCard) {
      await shareAndLogReport(stores, services, { share, report, fieldId: field.id, note });
      showToast(t('report.logged'));
    } else {
      await services.sharing.shareImage(share);
    }
    setSharedCard({ report, note });
  }

  return (
    <ScrollScreen
      header={<StackHeader title={t('report.title')} />}
      footer={<ShareButtons report={report} previewRef={previewRef} onShare={shareReport} />}
    >
      <ForecastBanner forecast={forecast} />
      <NoteField value={noteText} onChange={setNoteText} />
      <ReportPreview ref={previewRef} report={report} note={note} />
      <LeaveGuard isDirty={note !== sharedCard.note} />
    </ScrollScreen>
  );
}

export function ReportScreen({ route }: RootScreenProps<'Report'>) {
  const { fieldId, localDay } = route.params;
  const field = useFields().find(({ id }) => id === fieldId);
  return field ? <FieldReport field={field} localDay={localDay} /> : null;
}
