import { StackHeader } from '../components/ui/Header';
import { ScrollScreen } from '../components/ui/Screen';
import { TextCard } from '../components/ui/TextCard';
import { useI18n } from '../i18n/I18nContext';

const TOPICS = ['stays', 'leaves', 'location', 'map', 'purchases'] as const;

export function PrivacyScreen() {
  const { t } = useI18n();
  return (
    <ScrollScreen header={<StackHeader title={t('privacy.title')} />}>
      {TOPICS.map((topic) => (
        <TextCard
          key={topic}
          title={t(`privacy.${topic}.title`)}
          text={t(`privacy.${topic}.text`)}
        />
      ))}
    </ScrollScreen>
  );
}
