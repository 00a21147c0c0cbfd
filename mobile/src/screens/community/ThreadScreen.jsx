import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { ContributionCard } from './ContributionCard';
import { PostMenu } from './PostMenu';
import { ReplyComposer } from './ReplyComposer';
import { ReplyRow } from './ReplyRow';
import { RequestCardsSkeleton } from './RequestCard';
import { ThreadHeader } from './ThreadHeader';
import { OnlineGate } from '../../components/Gates';
import { loadNextPage, NextPageStatus, PagedList } from '../../components/PagedList';
import { QueryBoundary } from '../../components/QueryStates';
import { useCurrentUser } from '../../context';
import { formatRequestTitle } from '../../lib/requests';
import { useMarkThreadSeen, useReplies, useRequest } from '../../queries/requests';
import { goBack, Screen, Text, TopBar } from '../../ui';

const SKELETON = <RequestCardsSkeleton cardCount={2} />;

/** Loads pages until one holds `replyId`, then scrolls the list of the returned ref to it. */
function useScrollToReply(repliesQuery, replyId) {
  const listRef = useRef(null);
  const replyIndex = repliesQuery.data?.items.findIndex(({ id }) => id === replyId) ?? -1;

  useEffect(() => {
    if (replyId !== null && replyIndex === -1) {
      loadNextPage(repliesQuery);
    }
  }, [repliesQuery, replyId, replyIndex]);

  useEffect(() => {
    if (replyIndex !== -1) {
      listRef.current?.scrollToIndex({ index: replyIndex, animated: true });
    }
  }, [replyIndex]);

  return listRef;
}

function Thread({ requestQuery, repliesQuery, onOpenMenu }) {
  const [sentReplyId, setSentReplyId] = useState(null);
  const listRef = useScrollToReply(repliesQuery, sentReplyId);
  const request = requestQuery.data;
  const isAuthor = useCurrentUser()?.id === request.authorId;
  return (
    <>
      <PagedList
        ref={listRef}
        query={repliesQuery}
        skeleton={SKELETON}
        header={<ThreadHeader request={request} isAuthor={isAuthor} onOpenMenu={onOpenMenu} />}
        renderItem={(reply) => <ReplyRow reply={reply} onOpenMenu={onOpenMenu} />}
        emptyState={<Text color="muted">Nobody has replied yet.</Text>}
        footer={
          <>
            <NextPageStatus query={repliesQuery} />
            {isAuthor && <ContributionCard request={request} />}
          </>
        }
        onRefresh={() => Promise.all([requestQuery.refetch(), repliesQuery.refetch()])}
      />
      <ReplyComposer request={request} onSent={(reply) => setSentReplyId(reply.id)} />
    </>
  );
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams();
  const requestQuery = useRequest(id);
  const repliesQuery = useReplies(id);
  const [menuTarget, setMenuTarget] = useState(null);
  const request = requestQuery.data;
  useMarkThreadSeen(requestQuery);
  return (
    <Screen>
      <TopBar
        title={request ? formatRequestTitle(request) : 'Request'}
        subtitle={request?.course.title}
      />
      <OnlineGate message="Connect to read this request. Anything you typed is saved.">
        <QueryBoundary query={requestQuery} skeleton={SKELETON}>
          {() => (
            <Thread
              key={id}
              requestQuery={requestQuery}
              repliesQuery={repliesQuery}
              onOpenMenu={setMenuTarget}
            />
          )}
        </QueryBoundary>
      </OnlineGate>
      <PostMenu
        target={menuTarget}
        onBlocked={(userId) => userId === request?.authorId && goBack()}
        onClose={() => setMenuTarget(null)}
      />
    </Screen>
  );
}
