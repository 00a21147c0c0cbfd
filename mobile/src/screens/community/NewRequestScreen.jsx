import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { MatchingMaterials } from './MatchingMaterials';
import { RequestCard } from './RequestCard';
import { FieldPair } from '../../components/forms/FieldPair';
import { FormTextField } from '../../components/forms/FormFields';
import { CourseSelect, SessionSelect, TypeSelect } from '../../components/forms/MaterialSelects';
import { useDraftForm } from '../../components/forms/useDraftForm';
import { AccountGate, OnlineGate } from '../../components/Gates';
import { getErrorText } from '../../lib/errorText';
import { MAX_REQUEST_BODY_LENGTH } from '../../lib/formLimits';
import { parseRequestPrefill } from '../../lib/requests';
import { buildHref } from '../../lib/routes';
import { usePostRequest, useRequestFeed } from '../../queries/requests';
import {
  Banner,
  Button,
  InlineMessage,
  Screen,
  ScreenFooter,
  ScrollArea,
  SectionHeader,
  TopBar,
} from '../../ui';

const OWN_OPEN_REQUESTS_FILTER = { isMine: true, state: 'open' };

function RequestLimit({ query }) {
  const { items, openRequestLimit } = query.data;
  return (
    <ScrollArea onRefresh={query.refetch}>
      <Banner
        text={`You already have ${openRequestLimit} open requests, which is the limit. Close one or mark it fulfilled, then ask again.`}
      />
      <SectionHeader title="Your open requests" />
      {items.map((request) => (
        <RequestCard key={request.id} request={request} />
      ))}
    </ScrollArea>
  );
}

function RequestForm({ prefill }) {
  // Each prefill has its own draft, so that an abandoned request never overrides another's course.
  const { control, handleSubmit, discardDraft } = useDraftForm(
    buildHref('/requests/new', prefill),
    prefill,
  );
  const { courseCode, type, sessionYear, body } = useWatch({ control });
  const { mutate, isPending, error } = usePostRequest({ onSuccess: discardDraft });

  function submitRequest() {
    mutate(
      { courseCode, type, year: sessionYear, body: body.trim() },
      { onSuccess: ({ id }) => router.replace(`/requests/${id}`) },
    );
  }

  return (
    <>
      <ScrollArea gap="lg">
        <CourseSelect control={control} />
        <FieldPair>
          <TypeSelect control={control} />
          <SessionSelect control={control} emptyOptionLabel="Any session" />
        </FieldPair>
        <FormTextField
          control={control}
          name="body"
          rules={{ validate: (text) => text.trim() !== '' || "Say what you're looking for." }}
          label="What do you need?"
          placeholder="The first semester paper. Photos are fine."
          hint={`Everyone can read this. ${body.length} of ${MAX_REQUEST_BODY_LENGTH} characters.`}
          multiline
          maxLength={MAX_REQUEST_BODY_LENGTH}
        />
        <MatchingMaterials courseCode={courseCode} type={type} sessionYear={sessionYear} />
      </ScrollArea>
      <ScreenFooter>
        <InlineMessage text={getErrorText(error)} />
        <Button
          label="Post request"
          size="large"
          isBusy={isPending}
          onPress={handleSubmit(submitRequest)}
        />
      </ScreenFooter>
    </>
  );
}

function RequestFormOrLimit() {
  const prefill = parseRequestPrefill(useLocalSearchParams());
  const query = useRequestFeed(OWN_OPEN_REQUESTS_FILTER);
  const isAtLimit = query.data && query.data.openRequestCount >= query.data.openRequestLimit;
  return isAtLimit ? <RequestLimit query={query} /> : <RequestForm prefill={prefill} />;
}

export function NewRequestScreen() {
  return (
    <Screen>
      <TopBar title="Ask for a material" />
      <OnlineGate message="Connect to post a request. Anything you typed is saved.">
        <AccountGate message="Sign in to ask other students for a material.">
          <RequestFormOrLimit />
        </AccountGate>
      </OnlineGate>
    </Screen>
  );
}
