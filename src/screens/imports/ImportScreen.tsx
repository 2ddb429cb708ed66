import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../components/form';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Screen, StackHeader, StepProgress } from '../../components/ui';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import type { ImportProgress, ImportResult } from '../../domain/importContracts';
import type { ScreenProps } from '../../navigation/routes';
import { logError } from '../../services/errors';
import { runImport, type ImportDraft } from '../../services/imports';
import { FileStep } from './FileStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { InterruptedStep, ProgressStep } from './ProgressStep';
import { ReportStep } from './ReportStep';

type FlowState =
  | { step: 'file' }
  | { step: 'mapping' | 'preview' | 'interrupted'; draft: ImportDraft }
  | { step: 'running'; progress?: ImportProgress }
  | { step: 'report'; result: ImportResult };

const STEP_NUMBERS = { file: 1, mapping: 2, preview: 3, running: 4, interrupted: 4, report: 4 };

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = useDiscardConfirmation();
  const [recordType, setRecordType] = useState(route.params?.recordType ?? 'contacts');
  const [fileName, setFileName] = useState('');
  const [state, setState] = useState<FlowState>({ step: 'file' });

  // The header's button, Android's back button and the swipe gesture all go back one step.
  usePreventRemove(state.step !== 'file' && state.step !== 'report', ({ data }) => {
    if (state.step === 'preview' || state.step === 'interrupted') {
      setState({ step: 'mapping', draft: state.draft });
    } else if (state.step === 'mapping') {
      void confirmDiscard().then(isConfirmed => isConfirmed && setState({ step: 'file' }));
    } else {
      void requestConfirmation({
        title: t('imports.leaveTitle'),
        message: t('imports.leaveMessage'),
        confirmLabel: t('imports.leave'),
      }).then(isConfirmed => isConfirmed && navigation.dispatch(data.action));
    }
  });

  function showMapping(draft: ImportDraft, name: string) {
    setFileName(name);
    setRecordType(draft.request.recordType);
    setState({ step: 'mapping', draft });
  }

  async function startImport(draft: ImportDraft) {
    setState({ step: 'running' });
    try {
      const result = await runImport(session, draft, progress =>
        setState({ step: 'running', progress }),
      );
      setState({ step: 'report', result });
    } catch (error) {
      logError('Importing records', error);
      setState({ step: 'interrupted', draft });
    }
  }

  return (
    <Screen>
      <StackHeader title={t('imports.title')} />
      <StepProgress step={STEP_NUMBERS[state.step]} stepCount={STEP_NUMBERS.report} />
      {state.step !== 'report' && <OfflineBanner message={t('common.needsConnection')} />}
      {state.step === 'file' && (
        <FileStep preferredType={recordType} onChangeType={setRecordType} onLoad={showMapping} />
      )}
      {state.step === 'mapping' && (
        <MappingStep
          fileName={fileName}
          initialDraft={state.draft}
          onContinue={draft =>
            setState(current => (current === state ? { step: 'preview', draft } : current))
          }
        />
      )}
      {state.step === 'preview' && (
        <PreviewStep draft={state.draft} onStart={() => startImport(state.draft)} />
      )}
      {state.step === 'running' && <ProgressStep progress={state.progress} />}
      {state.step === 'interrupted' && <InterruptedStep onRetry={() => startImport(state.draft)} />}
      {state.step === 'report' && (
        <ReportStep
          recordType={recordType}
          fileName={fileName}
          result={state.result}
          onDone={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}
