import { type ReactNode, useEffect, useState } from 'react';

import type { RosterSource } from '@/api/roster-import';
import type { ImportResult } from '@/api/schema';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { runBestEffort } from '@/sync/retry';

import { ResultStep } from './result-step';
import { ReviewStep } from './review-step';
import { SourceStep } from './source-step';

export function ImportFlow(): ReactNode {
  const { fileStore } = useDeviceServices();
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<RosterSource | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  useDiscardGuard(result === null && (source !== null || pastedText !== ''));

  useEffect(() => {
    if (source === null || !('fileName' in source)) return;
    return () => runBestEffort(fileStore.deleteStoredFile(source.fileName));
  }, [fileStore, source]);

  if (result !== null) return <ResultStep result={result} />;
  if (source !== null)
    return (
      <ReviewStep source={source} onImported={setResult} onChangeSource={() => setSource(null)} />
    );
  return (
    <SourceStep pastedText={pastedText} onPastedTextChange={setPastedText} onSelect={setSource} />
  );
}
