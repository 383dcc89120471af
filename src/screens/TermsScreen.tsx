import { StackHeader } from '../components/ui/Header';
import { ScrollScreen } from '../components/ui/Screen';
import { TextCard } from '../components/ui/TextCard';
import { useI18n } from '../i18n/I18nContext';

const TOPICS = ['use', 'subscription', 'data', 'warranty'] as const;

export function TermsScreen() {
  const { t } = useI18n();
  return (
    <ScrollScreen header={<StackHeader title={t('terms.title')} />}>
      {TOPICS.map((topic) => (
        <TextCard key={topic} title={t(`terms.${topic}.title`)} text={t(`terms.${topic}.text`)} />
      ))}
    </ScrollScreen>
  );
}
