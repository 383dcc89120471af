import { useState } from 'react';

import { ThresholdList } from '../components/profiles/ThresholdList';
import { ChipBar } from '../components/ui/ChipBar';
import { StackHeader } from '../components/ui/Header';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { ScrollScreen } from '../components/ui/Screen';
import { SectionHeading } from '../components/ui/SectionHeading';
import { TextCard } from '../components/ui/TextCard';
import { VerdictBadge } from '../components/ui/VerdictBadge';
import { METHOD_IDS } from '../domain/methods';
import { VERDICT_COLORS } from '../domain/verdict';
import { useActiveField, useProfile } from '../hooks/useStores';
import { useI18n } from '../i18n/I18nContext';
import { DEFAULT_FIELD_OPTIONS } from '../store/fieldActions';

const TOPICS = ['blend', 'inversion', 'deltaT', 'windows'] as const;

export function VerdictRulesScreen() {
  const { t, formatProfile } = useI18n();
  const field = useActiveField() ?? DEFAULT_FIELD_OPTIONS;
  const profile = useProfile(field.profileId);
  const [methodId, setMethodId] = useState(field.methodId);
  return (
    <ScrollScreen header={<StackHeader title={t('rules.title')} />}>
      <RowGroup>
        {VERDICT_COLORS.map((color) => (
          <Row
            key={color}
            leading={<VerdictBadge color={color} size={28} />}
            label={t(`verdict.${color}`)}
            description={t(`rules.${color}`)}
          />
        ))}
      </RowGroup>
      <SectionHeading
        title={t('common.labelled', { label: t('profile.title'), text: formatProfile(profile) })}
      />
      <ChipBar
        label={t('editor.method')}
        options={METHOD_IDS.map((value) => ({ value, label: t(`methods.${value}.name`) }))}
        value={methodId}
        onChange={setMethodId}
      />
      <ThresholdList rules={{ methodId, limits: profile.limits[methodId], conditions: {} }} />
      {TOPICS.map((topic) => (
        <TextCard key={topic} title={t(`rules.${topic}.title`)} text={t(`rules.${topic}.text`)} />
      ))}
    </ScrollScreen>
  );
}
