import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';

import { DecisionSheet } from '../../components/community/DecisionSheet';
import { TAKEDOWN_PROMPTS } from '../../lib/decisionPrompts';
import { getErrorText } from '../../lib/errorText';
import { buildHref, getReviewHref } from '../../lib/routes';
import { useDecision } from '../../queries/decisions';
import { IconTile, InlineMessage, ListRow, RowCard, useSuccessMessage } from '../../ui';

function listActions({ id, type, status, answerKey }, openTakedownSheet) {
  if (status !== 'approved') {
    const title = status === 'pending' ? 'Review this upload' : 'See who decided';
    return [{ title, icon: ShieldCheck, onPress: () => router.navigate(getReviewHref(id)) }];
  }
  return [
    {
      title: 'Edit details',
      icon: Pencil,
      onPress: () => router.navigate(`/moderation/${id}/edit`),
    },
    type === 'past_question' && {
      title: answerKey ? 'Replace the official key' : 'Attach an official key',
      icon: KeyRound,
      tone: 'officialKey',
      onPress: () => router.navigate(buildHref('/answer-keys/new', { materialId: id })),
    },
    answerKey && {
      title: "Edit the key's price",
      icon: Tag,
      tone: 'officialKey',
      onPress: () => router.navigate(`/moderation/${answerKey.id}/edit`),
    },
    answerKey && {
      title: 'Take down the key',
      icon: KeyRound,
      tone: 'error',
      onPress: () => openTakedownSheet({ kind: 'key', id: answerKey.id }),
    },
    {
      title: 'Take down this material',
      icon: EyeOff,
      tone: 'error',
      onPress: () => openTakedownSheet({ kind: 'material', id }),
    },
  ].filter(Boolean);
}

function TakedownSheet({ documentRef: { kind, id }, onSuccess, onError, onClose }) {
  return (
    <DecisionSheet
      itemId={id}
      prompt={TAKEDOWN_PROMPTS[kind]}
      action="takeDown"
      decision={useDecision(id, { onSuccess, onError })}
      onClose={onClose}
    />
  );
}

export function ModeratorActions({ material }) {
  const [takedownTarget, setTakedownTarget] = useState(null);
  const [takedownError, setTakedownError] = useState(null);
  const [successText, showSuccess] = useSuccessMessage();

  function handleTakedownSuccess() {
    setTakedownError(null);
    showSuccess('Taken down.');
  }

  return (
    <>
      <RowCard title="Moderation">
        {listActions(material, setTakedownTarget).map(({ title, icon, tone, onPress }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={icon} tone={tone} />}
            title={title}
            titleColor={tone === 'error' ? tone : undefined}
            onPress={onPress}
          />
        ))}
      </RowCard>
      <InlineMessage text={getErrorText(takedownError)} />
      <InlineMessage tone="success" text={successText} />
      {takedownTarget && (
        <TakedownSheet
          documentRef={takedownTarget}
          onSuccess={handleTakedownSuccess}
          onError={setTakedownError}
          onClose={() => setTakedownTarget(null)}
        />
      )}
    </>
  );
}
