import { MaterialTargetCard } from './TargetCards';
import { UploadFlow } from './UploadFlow';
import { useUploadTarget } from './useUploadTarget';
import { PriceField } from '../../components/forms/PriceField';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { ModeratorGate } from '../../components/Gates';
import { formatNaira } from '../../lib/format';
import { parsePriceNaira } from '../../lib/prices';
import { useDocument } from '../../queries/documents';
import { Banner, Card, Screen, TopBar } from '../../ui';
import { NotFoundScreen } from '../navigation/NotFoundScreen';

function AnswerKeyForm({ target }) {
  const { materialId } = target.params;
  const form = useDraftForm(target.href, { priceNaira: '' });
  const currentKey = useDocument({ kind: 'material', id: materialId }).data?.answerKey;
  const priceHint = currentKey
    ? `The current key costs ${formatNaira(currentKey.priceNaira)}.`
    : 'What a student pays to unlock this key alone.';

  return (
    <UploadFlow
      target={target}
      form={form}
      buildFields={({ priceNaira }) => ({ materialId, priceNaira: parsePriceNaira(priceNaira) })}
      header={
        <>
          <MaterialTargetCard title="Key for" materialId={materialId} />
          {currentKey && (
            <Banner text="Once approved, this replaces the current key. Its buyers keep access." />
          )}
        </>
      }
    >
      <Card>
        <PriceField control={form.control} hint={priceHint} />
      </Card>
    </UploadFlow>
  );
}

export function AnswerKeyUploadScreen() {
  const target = useUploadTarget('key');
  if (!target.params.materialId) {
    return <NotFoundScreen />;
  }
  return (
    <Screen>
      <TopBar title="Attach an official key" />
      <ModeratorGate>
        <AnswerKeyForm key={target.href} target={target} />
      </ModeratorGate>
    </Screen>
  );
}
