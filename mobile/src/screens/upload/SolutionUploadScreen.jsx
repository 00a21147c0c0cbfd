import { MaterialTargetCard, RequestTargetCard } from './TargetCards';
import { UploadFlow } from './UploadFlow';
import { useUploadTarget } from './useUploadTarget';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { AccountGate } from '../../components/Gates';
import { Screen, TopBar } from '../../ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

function SolutionForm({ target }) {
  const { materialId, requestId } = target.params;
  return (
    <UploadFlow
      target={target}
      form={useDraftForm(target.href, {})}
      buildFields={() => target.params}
      header={
        materialId ? (
          <MaterialTargetCard title="Your working for" materialId={materialId} />
        ) : (
          <RequestTargetCard title="Your working for" requestId={requestId} />
        )
      }
    />
  );
}

export function SolutionUploadScreen() {
  const target = useUploadTarget('solution');
  const hasOneParent = Object.keys(target.params).length === 1;
  if (!hasOneParent) {
    return <NotFoundScreen />;
  }
  return (
    <Screen>
      <TopBar title="Share a solution" subtitle="Free for every student to read" />
      <AccountGate message="Solutions are credited to you, so you need an account.">
        <SolutionForm key={target.href} target={target} />
      </AccountGate>
    </Screen>
  );
}
