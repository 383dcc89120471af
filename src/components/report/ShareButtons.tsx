import type { RefObject } from 'react';
import { View } from 'react-native';

import type { ReportPreviewHandle } from './ReportPreview';
import type { ImageShare } from '../../core/sharing';
import type { DayReport } from '../../domain/report';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useI18n } from '../../i18n/I18nContext';
import { formatMapUrl, joinParts } from '../../i18n/valueFormat';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';

interface ShareButtonsProps {
  report: DayReport;
  previewRef: RefObject<ReportPreviewHandle | null>;
  onShare(share: ImageShare): Promise<void>;
}

export function ShareButtons({ report, previewRef, onShare }: ShareButtonsProps) {
  const { t, formatLongDate } = useI18n();
  const { canTargetWhatsApp } = useRuntime().services.sharing;
  const [shareCard, isSharing] = useAction(async (target: ImageShare['target']) => {
    const uri = await previewRef.current?.captureCard();
    const text = `${joinParts(report.fieldName, formatLongDate(report.localDay))}\n${formatMapUrl(report)}`;
    if (uri) await onShare({ uri, text, target });
  }, 'errors.shareFailed');

  if (!canTargetWhatsApp) {
    return (
      <Button
        icon="share-outline"
        label={t('report.share')}
        isBusy={isSharing}
        onPress={() => shareCard('system')}
      />
    );
  }
  return (
    <View style={layout.columns}>
      <Button
        variant="secondary"
        label={t('report.otherApps')}
        isDisabled={isSharing}
        onPress={() => shareCard('system')}
      />
      <Button
        icon="logo-whatsapp"
        label="WhatsApp"
        isBusy={isSharing}
        onPress={() => shareCard('whatsapp')}
        style={layout.fill}
      />
    </View>
  );
}
