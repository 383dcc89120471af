import { useState } from 'react';

import { ImportPreview } from '../components/import/ImportPreview';
import { ChooseFileScreen } from '../components/ui/ChooseFileScreen';
import { EmptyState } from '../components/ui/EmptyState';
import { ProgressBar } from '../components/ui/ProgressBar';
import {
  BoundaryImportError,
  MAX_FILE_MEGABYTES,
  MAX_SHAPE_COUNT,
  MAX_UNPACKED_MEGABYTES,
} from '../files/boundaries/boundaryImportError';
import { importBoundaries, type BoundaryImport } from '../files/boundaries/importBoundaries';
import { useAction } from '../hooks/useAction';
import { useRuntime } from '../hooks/useRuntime';
import { useI18n } from '../i18n/I18nContext';

const PROGRESS_STEP_COUNT = 10;
const LIMITS = {
  maxMb: MAX_FILE_MEGABYTES,
  maxUnpackedMb: MAX_UNPACKED_MEGABYTES,
  maxShapes: MAX_SHAPE_COUNT,
};

export function BoundaryImportScreen() {
  const { t } = useI18n();
  const { filePicker } = useRuntime().services;
  const [result, setResult] = useState<BoundaryImport | null>(null);
  const [error, setError] = useState<BoundaryImportError | null>(null);
  const [completedCount, setCompletedCount] = useState(0);

  const [chooseFile, isReading] = useAction(async () => {
    setError(null);
    setCompletedCount(0);
    const file = await filePicker.pickFile();
    if (!file) return;
    try {
      setResult(
        await importBoundaries(file, (fraction) =>
          setCompletedCount(Math.round(fraction * PROGRESS_STEP_COUNT)),
        ),
      );
    } catch (caughtError) {
      if (!(caughtError instanceof BoundaryImportError)) throw caughtError;
      setError(caughtError);
    }
  }, 'errors.fileFailed');

  if (result) return <ImportPreview {...result} />;
  return (
    <ChooseFileScreen
      title={t('import.title')}
      errorMessage={
        error && t(`import.errors.${error.code}`, { ...LIMITS, shapes: error.shapeCount })
      }
      isReading={isReading}
      onChoose={chooseFile}
    >
      <EmptyState
        icon="download-outline"
        title={t('import.introTitle')}
        message={t('import.introMessage', LIMITS)}
      >
        {isReading && (
          <ProgressBar
            label={t('import.reading')}
            completedCount={completedCount}
            stepCount={PROGRESS_STEP_COUNT}
          />
        )}
      </EmptyState>
    </ChooseFileScreen>
  );
}
