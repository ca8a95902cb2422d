import { ErrorStep } from './ErrorStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen() {
  const { step, fileName, ...flow } = useImportFlow();
  const fileProps = { fileName, onChooseFile: flow.chooseFile };

  if (step === null) return <StartStep onChooseFile={flow.chooseFile} />;
  if (step.task) return <ProgressStep {...step} fileName={fileName} />;
  if (step.error) return <ErrorStep {...step} {...fileProps} onRetry={flow.retryPreview} />;
  if (step.question) {
    return <QuestionStep {...step} fileName={fileName} onAnswer={flow.answerQuestion} />;
  }
  if (step.plan) {
    return (
      <PreviewStep
        {...step}
        {...fileProps}
        onApply={flow.applyPlan}
        onResetAnswers={flow.resetAnswers}
      />
    );
  }
  return <ResultStep {...step} onUndo={flow.undoReceipt} />;
}
