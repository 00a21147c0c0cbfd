import { DocumentRow } from '../../components/documents/DocumentRow';

export function OwnedKeyRow({ entitlement: { answerKey, material } }) {
  return <DocumentRow document={{ ...answerKey, kind: 'key', material }} />;
}
